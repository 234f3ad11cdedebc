import { describeDate, localDateOf } from '@athlete/core/calendar';
import { DISCLAIMER } from '@athlete/core/coach/notices';
import { followedNote } from '@athlete/core/coach/planProgress';
import type { ReactElement } from 'react';
import { CoachBubble } from '@/components/coach/Bubbles';
import { PlanCard } from '@/components/coach/PlanCard';
import { PlanTally } from '@/components/coach/PlanTally';
import { PlanWeeks } from '@/components/coach/PlanWeeks';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock';
import { usePlanNoteDeletion, usePlanNotes } from '@/hooks/planNotes';
import type { ScreenProps } from '@/routes';
import { useCoachDraftStore } from '@/stores/coachDraft';
import { confirmDanger } from '@/stores/dialog';

export function PlanNotePage({ navigation, route }: ScreenProps<'PlanNote'>): ReactElement {
  const { noteId } = route.params;
  const { notes, isLoading } = usePlanNotes();
  const deletion = usePlanNoteDeletion();
  const draft = useCoachDraftStore();
  const today = useToday();
  const note = notes.find(({ id }) => id === noteId);
  const plan = note?.plan;

  async function remove(): Promise<void> {
    if (
      await confirmDanger('Delete this plan note?', 'The workouts and runs that you logged stay.', 'Delete')
    ) {
      deletion.mutate(noteId, { onSuccess: () => navigation.goBack() });
    }
  }

  function adjust(): void {
    draft.setState({ planNoteId: noteId });
    navigation.popTo('Tabs', { screen: 'Coach' });
  }

  return (
    <Screen
      title="Plan note"
      actions={
        note && (
          <IconButton
            icon="trash-outline"
            label="Delete plan note"
            ink="secondary"
            onPress={() => void remove()}
          />
        )
      }
      footer={
        plan && (
          <Button label="Adjust with the coach" icon="sparkles" tone="plan" look="tinted" onPress={adjust} />
        )
      }
    >
      {!note &&
        (isLoading || !deletion.isIdle ? (
          <Skeleton />
        ) : (
          <EmptyNotice
            icon="bookmark-outline"
            tone="plan"
            title="This plan note isn’t here"
            message="It may have been deleted. Your saved plans are in Train."
          />
        ))}
      {plan && (
        <>
          <PlanCard plan={plan}>
            <PlanTally
              plan={plan}
              standing={note === followedNote(notes, today) ? 'Current plan' : undefined}
            />
          </PlanCard>
          <PlanWeeks plan={plan} isSaved />
        </>
      )}
      {note && (
        <>
          <CoachBubble
            heading={`From the coach, saved ${describeDate(localDateOf(Date.parse(note.createdAt)), 'full')}`}
            icon="sparkles"
            tone="plan"
          >
            {note.text}
          </CoachBubble>
          <Text variant="caption" ink="muted" centered>
            {DISCLAIMER}
          </Text>
        </>
      )}
    </Screen>
  );
}
