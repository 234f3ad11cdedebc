import { useState, type ReactElement } from 'react';
import { topicsOf, type Topic } from '@/components/coach/memory/topics';
import { TopicSheet } from '@/components/coach/memory/TopicSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import { useCoachMemory, useMemoryReplacement } from '@/hooks/coach';
import type { ScreenProps } from '@/routes';
import { confirmDanger } from '@/stores/dialog';
import { showFailure } from '@/stores/toast';

export function MemoryPage({ navigation }: ScreenProps<'CoachMemory'>): ReactElement {
  const { data: memory, error, refetch } = useCoachMemory();
  const replacement = useMemoryReplacement();
  const units = useUnits();
  const [editing, setEditing] = useState<Topic>();
  const [hasChanged, setHasChanged] = useState(false);

  async function forgetAll(): Promise<void> {
    if (await confirmDanger('Forget everything?', 'Your conversation and saved plans stay.', 'Forget')) {
      replacement.mutate({}, { onError: showFailure });
    }
  }
  const replan = (): void =>
    navigation.popTo('Tabs', { screen: 'Coach', params: { prompt: 'Update my plan' } });

  return (
    <Screen
      title="What the coach remembers"
      scroll={Boolean(memory ?? error)}
      banner={<OfflineBanner message="Changes need a connection." />}
      footer={
        hasChanged && <Button label="Ask for an updated plan" icon="sparkles" tone="plan" onPress={replan} />
      }
    >
      {!memory && (error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />)}
      {memory && (
        <>
          <Text variant="small" ink="secondary">
            The coach picks these up from your messages, and every plan keeps to them. Tap one to change it.
          </Text>
          {topicsOf(memory, units).map(({ title, topics }) => (
            <Section key={title} title={title}>
              <Card flush>
                {topics.map((topic) => (
                  <ListRow
                    key={topic.key}
                    title={topic.label}
                    detail={topic.value}
                    ink={topic.value ? 'text' : 'muted'}
                    trailing={topic.value ? undefined : <Icon name="add" size={20} ink="plan" />}
                    aria-label={`${topic.label}: ${topic.value ?? 'not set'}`}
                    onPress={() => setEditing(topic)}
                  />
                ))}
              </Card>
            </Section>
          ))}
          {Object.keys(memory).length > 0 && (
            <Button
              label="Forget everything"
              tone="danger"
              look="tinted"
              busy={replacement.isPending}
              onPress={() => void forgetAll()}
            />
          )}
          {editing && (
            <TopicSheet
              topic={editing}
              memory={memory}
              onClose={() => setEditing(undefined)}
              onSaved={() => {
                setEditing(undefined);
                setHasChanged(true);
              }}
            />
          )}
        </>
      )}
    </Screen>
  );
}
