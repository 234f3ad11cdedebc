import type { CoachMessage } from '@athlete/core/api/coach';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/online';
import { usePlanNotes, usePlanNoteSaving } from '@/hooks/planNotes';
import { CoachBubble, UrgentBubble } from './Bubbles';
import { PlanCard } from './PlanCard';
import { PlanChanges } from './PlanChanges';
import { PlanWeeks } from './PlanWeeks';

/** One of the coach's messages. Plans before the latest start folded up. */
export function Reply({
  message,
  hasLatestPlan,
}: {
  message: CoachMessage;
  hasLatestPlan: boolean;
}): ReactElement {
  const { kind, text, source, plan, changes } = message;
  const [chosenOpen, setChosenOpen] = useState<boolean>();
  const open = chosenOpen ?? hasLatestPlan;

  if (kind === 'urgent') return <UrgentBubble text={text} />;
  return (
    <>
      {kind === 'refusal' ? (
        <CoachBubble heading="One for a professional" icon="medkit" tone="warning">
          {text}
        </CoachBubble>
      ) : (
        <CoachBubble heading={source === 'model' ? 'AI model' : 'Built-in coach'} icon="sparkles" tone="plan">
          {text}
        </CoachBubble>
      )}
      {open && changes && changes.length > 0 && <PlanChanges changes={changes} />}
      {plan && (
        <PlanCard
          plan={plan}
          icon={open ? 'chevron-up' : 'chevron-down'}
          onPress={() => setChosenOpen(!open)}
        />
      )}
      {(!plan || open) && <SaveButton message={message} />}
      {plan && open && <PlanWeeks plan={plan} isSaved={false} />}
    </>
  );
}

function SaveButton({ message: { id, text, plan } }: { message: CoachMessage }): ReactElement {
  const navigation = useNavigation();
  const saving = usePlanNoteSaving();
  const isOnline = useIsOnline();
  const isSaved = usePlanNotes().notes.some((note) => note.id === id);
  const look = plan
    ? ({ look: 'tinted' } as const)
    : ({ look: 'plain', size: 'compact', style: styles.aside } as const);

  return isSaved ? (
    <Button
      {...look}
      label={plan ? 'Saved · Open plan' : 'Saved · Open note'}
      icon="bookmark"
      tone="success"
      onPress={() => navigation.navigate('PlanNote', { noteId: id })}
    />
  ) : (
    <Button
      {...look}
      label="Save as plan note"
      icon="bookmark-outline"
      tone="plan"
      busy={saving.isPending}
      disabled={!isOnline}
      onPress={() => saving.mutate({ id, text, plan })}
    />
  );
}

const styles = StyleSheet.create({ aside: { alignSelf: 'flex-start' } });
