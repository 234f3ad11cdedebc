import type { WorkoutEntry } from '@athlete/core/api/training';
import { exerciseKey } from '@athlete/core/exercises/names';
import type { Draft, DraftExercise } from '@athlete/core/workouts/draft';
import { changeExercise } from '@athlete/core/workouts/edits';
import { pastExercises, type PastExercises } from '@athlete/core/workouts/history';
import { usualRestSec } from '@athlete/core/workouts/rest';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTrainingStore } from '@/stores/training/store';
import { changeDraft, useDraftStore } from '@/stores/workoutDrafts';

/** Where an exercise lies among the drafts. */
export interface ExercisePlace {
  slot: string;
  exerciseId: number;
}

/** A part of a draft, compared shallowly: a component redraws only when the part that it picked has changed. */
export function useDraft<Part>(slot: string, pick: (draft: Draft) => Part): Part | undefined {
  return useDraftStore(useShallow(({ drafts }) => drafts[slot] && pick(drafts[slot])));
}

export function useDraftExercise<Part>(
  { slot, exerciseId }: ExercisePlace,
  pick: (exercise: DraftExercise, draft: Draft) => Part,
): Part | undefined {
  return useDraft(slot, (draft) => {
    const exercise = draft.exercises.find(({ id }) => id === exerciseId);
    return exercise && pick(exercise, draft);
  });
}

export function editExercise(
  { slot, exerciseId }: ExercisePlace,
  change: (exercise: DraftExercise) => DraftExercise,
): void {
  changeDraft(slot, (draft) => changeExercise(draft, exerciseId, change));
}

/** The workouts that count as "last time" for a draft: the others, up to its date. */
function workoutsBefore(
  workouts: readonly WorkoutEntry[],
  id?: string,
  date?: string,
): readonly WorkoutEntry[] {
  if (!date) return workouts;
  const own = workouts.findIndex((workout) => workout.id === id && workout.date === date);
  return workouts.slice(own + 1).filter((workout) => workout.id !== id && workout.date <= date);
}

/** What the athlete has done: before the draft in `slot`, or ever. */
export function usePastExercises(slot = ''): PastExercises {
  const workouts = useTrainingStore((state) => state.workouts);
  const { id, date } = useDraft(slot, ({ id, date }) => ({ id, date })) ?? {};
  return useMemo(() => pastExercises(workoutsBefore(workouts, id, date)), [workouts, id, date]);
}

export function restSecFor(name: string, choices = useDraftStore.getState().restChoices): number {
  const chosen = Object.entries(choices).findLast(([other]) => exerciseKey(other) === exerciseKey(name));
  return chosen?.[1] ?? usualRestSec(name);
}
