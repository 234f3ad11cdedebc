import type { PlanChange } from '@athlete/core/api/coachPlan';
import { describeDate } from '@athlete/core/calendar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space, type Tone } from '@/theme';

const SHOWN_AT_FIRST = 5;

const KINDS: Record<PlanChange['kind'], { icon: IconName; ink: Tone; word: string }> = {
  added: { icon: 'add-circle', ink: 'success', word: 'added' },
  removed: { icon: 'remove-circle', ink: 'danger', word: 'removed' },
  changed: { icon: 'swap-horizontal', ink: 'warning', word: 'changed' },
};

export function PlanChanges({ changes }: { changes: readonly PlanChange[] }): ReactElement {
  const [showsAll, setShowsAll] = useState(changes.length <= SHOWN_AT_FIRST + 1);
  return (
    <Card style={styles.card}>
      <Text variant="strong">What changed</Text>
      {(showsAll ? changes : changes.slice(0, SHOWN_AT_FIRST)).map(({ date, kind, summary }) => (
        <Row key={date} style={styles.change}>
          <Icon name={KINDS[kind].icon} size={18} ink={KINDS[kind].ink} />
          <Text variant="small" ink="secondary" style={styles.words}>
            <Text variant="label">
              {describeDate(date, 'weekday')}, {KINDS[kind].word}:
            </Text>{' '}
            {summary}
          </Text>
        </Row>
      ))}
      {!showsAll && (
        <Button
          label={`Show all ${changes.length} changes`}
          tone="plan"
          look="plain"
          size="compact"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  change: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
