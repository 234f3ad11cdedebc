import { hasContent, liveDraft, type WorkoutTemplate } from '@athlete/core/workouts/draft';
import { pastExercises } from '@athlete/core/workouts/history';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { newId } from '@/device/ids';
import { ask } from '@/stores/dialog';
import { useTrainingStore } from '@/stores/training/store';
import { draftIn, LIVE_SLOT, loadDrafts, putDraft, useDraftStore } from '@/stores/workoutDrafts';

/** Resolves to false when the athlete backs out. */
async function prepareLiveWorkout(template: WorkoutTemplate | undefined): Promise<boolean> {
  if (!useDraftStore.getState().loaded) await loadDrafts();
  // A workout in progress may lie unread on the device. The screen explains, and nothing overwrites it.
  if (!useDraftStore.getState().loaded) return true;

  const current = draftIn(LIVE_SLOT);
  if (current && hasContent(current)) {
    const answer = await ask({
      title: 'A workout is in progress',
      message: 'Go back to it, or discard it and start this one.',
      choices: [
        { answer: 'resume', label: 'Go back to it' },
        { answer: 'replace', label: 'Discard it and start', look: 'danger' },
      ],
    });
    if (answer !== 'replace') return answer === 'resume';
  }
  const past = pastExercises(useTrainingStore.getState().workouts);
  putDraft(LIVE_SLOT, liveDraft(newId(), Date.now(), past, template));
  return true;
}

/** Starts a live workout, empty or from a past workout or a planned session, and opens it. */
export function useStartWorkout(): (template?: WorkoutTemplate) => void {
  const navigation = useNavigation();
  return useCallback(
    (template) =>
      void prepareLiveWorkout(template).then((isReady) => isReady && navigation.navigate('LiveWorkout')),
    [navigation],
  );
}
