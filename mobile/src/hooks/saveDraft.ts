import type { WorkoutEntry } from '@athlete/core/api/training';
import { workoutContentSchema, type WorkoutContent } from '@athlete/core/api/workouts';
import { localDateOf } from '@athlete/core/calendar';
import { pluralize } from '@athlete/core/text';
import type { UnitChoice } from '@athlete/core/units';
import { doubtsAbout } from '@athlete/core/workouts/doubts';
import type { Draft } from '@athlete/core/workouts/draft';
import { countUnticked, finishDraft } from '@athlete/core/workouts/finish';
import { pastExercises } from '@athlete/core/workouts/history';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ask } from '@/stores/dialog';
import { showFailure, showToast } from '@/stores/toast';
import { training, useTrainingStore } from '@/stores/training/store';
import { changeDraft, draftIn, putDraft } from '@/stores/workoutDrafts';
import { useUnits } from './account';
import { confirmReplacing, saveAnyway } from './savingQuestions';

async function askAboutUnticked(draft: Draft): Promise<'done' | 'skipped' | null> {
  const count = countUnticked(draft);
  if (count === 0) return 'skipped';
  const them = count === 1 ? 'it' : 'them';
  return ask({
    title: `${pluralize(count, 'set')} not ticked`,
    message: 'Only the sets that you did are saved.',
    choices: [
      { answer: 'skipped', label: `Leave ${them} out` },
      { answer: 'done', label: `I did ${them}`, look: 'secondary' },
    ],
    cancelLabel: 'Keep going',
  });
}

const contentOf = (workout: WorkoutEntry): string => JSON.stringify(workoutContentSchema.parse(workout));

/** Puts each question that the workout raises. False when the athlete goes back. */
async function isMeant(
  workout: WorkoutContent,
  { id, original }: Draft,
  units: UnitChoice,
): Promise<boolean> {
  const { workouts } = useTrainingStore.getState();
  const isEmpty =
    workout.type === 'strength' && workout.exercises.length === 0 && !workout.notes && !original;
  if (isEmpty && !(await saveAnyway('No sets to save', 'This workout would be saved without any exercises.')))
    return false;

  const past = pastExercises(workouts.filter((other) => other.id !== id));
  const doubts = doubtsAbout(workout, { today: localDateOf(Date.now()), units, past, original });
  if (doubts.length > 0 && !(await saveAnyway('Is this right?', doubts.join('\n')))) return false;

  const stored = workouts.find((other) => other.id === id);
  if (!original || !stored || contentOf(stored) === contentOf(original)) return true;
  return confirmReplacing('workout');
}

/** Checks the draft, saves it and empties its slot. After any refusal or failure the draft is still there. */
export function useSaveDraft(
  slot: string,
  onSaved: (workoutId: string) => void,
): { save: () => void; saving: boolean } {
  const units = useUnits();
  const [saving, setSaving] = useState(false);

  const checkAndSave = async (): Promise<void> => {
    const draft = draftIn(slot);
    const unticked = draft && (await askAboutUnticked(draft));
    if (!draft || !unticked) return;
    const { workout, problem } = finishDraft(draft, Date.now(), unticked);
    if (!workout) {
      changeDraft(slot, { refused: true });
      return showToast({ message: problem, failed: true });
    }
    if (!(await isMeant(workout, draft, units))) return;
    setSaving(true);
    if (draft.edited || !draft.original) await training.saveWorkout(draft.id, workout);
    putDraft(slot, undefined);
    onSaved(draft.id);
  };

  const save = (): void => {
    Keyboard.dismiss();
    void checkAndSave()
      .catch(showFailure)
      .finally(() => setSaving(false));
  };
  return { save, saving };
}
