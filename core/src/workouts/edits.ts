import { MAX_EXERCISES, MAX_SETS, type WorkoutSet } from '../api/workouts';
import { exerciseKey } from '../exercises/names';
import { cellText, readCell, type SetField, type Typed } from './cells';
import { draftExercise, draftSet, type Draft, type DraftExercise, type DraftSet } from './draft';
import type { PastExercises } from './history';

// Every edit keeps the reference of each part that it leaves alone, so a screen redraws only what changed.

interface Identified {
  id: number;
}

const nextId = (items: readonly Identified[]): number => Math.max(-1, ...items.map(({ id }) => id)) + 1;

function changeItem<Item extends Identified>(
  items: Item[],
  id: number,
  change: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? change(item) : item));
}

export function moveItem<Item extends Identified>(items: Item[], id: number, by: -1 | 1): Item[] {
  const from = items.findIndex((item) => item.id === id);
  const [moved, displaced] = [items[from], items[from + by]];
  if (!moved || !displaced) return items;
  return items.map((item) => (item === moved ? displaced : item === displaced ? moved : item));
}

/** Undoes a removal. The item gets a new id, since its own may have been given out again. */
export function restoreItem<Item extends Identified>(items: Item[], item: Item, index: number): Item[] {
  return [...items.slice(0, index), { ...item, id: nextId(items) }, ...items.slice(index)];
}

export function removeItem<Item extends Identified>(items: Item[], id: number): Item[] {
  return items.filter((item) => item.id !== id);
}

export function changeExercise(
  draft: Draft,
  id: number,
  change: (exercise: DraftExercise) => DraftExercise,
): Draft {
  return { ...draft, exercises: changeItem(draft.exercises, id, change) };
}

export function changeSet(exercise: DraftExercise, id: number, change: Partial<DraftSet>): DraftExercise {
  return { ...exercise, sets: changeItem(exercise.sets, id, (set) => ({ ...set, ...change })) };
}

function asLastTime(id: number, name: string, past: PastExercises): DraftExercise {
  const lastSets = past.get(exerciseKey(name))?.lastSets ?? [];
  return draftExercise(id, { name, sets: lastSets.length > 0 ? lastSets : [{}] });
}

/** The exercise comes with last time's sets, or with one blank set. */
export function addExercise(draft: Draft, name: string, past: PastExercises): Draft {
  if (draft.exercises.length >= MAX_EXERCISES) return draft;
  return { ...draft, exercises: [...draft.exercises, asLastTime(nextId(draft.exercises), name, past)] };
}

/** Sets that were done or typed stay, under the new name. Mere suggestions give way to the new exercise's own. */
export function replaceExercise(draft: Draft, id: number, name: string, past: PastExercises): Draft {
  const isOwn = ({ doneAt, cells }: DraftSet): boolean =>
    doneAt !== undefined || Object.values(cells).some(({ typed }) => typed);
  return changeExercise(draft, id, (exercise) =>
    draft.original || exercise.sets.some(isOwn) ? { ...exercise, name } : asLastTime(id, name, past),
  );
}

/** A new set copies the last. */
export function addSet(exercise: DraftExercise): DraftExercise {
  const { sets } = exercise;
  if (sets.length >= MAX_SETS) return exercise;
  return { ...exercise, sets: [...sets, { id: nextId(sets), cells: sets.at(-1)?.cells ?? {} }] };
}

export function copyIntoSet(exercise: DraftExercise, id: number, from: WorkoutSet): DraftExercise {
  return changeSet(exercise, id, { cells: draftSet(id, from).cells });
}

export function typeInSets(
  exercise: DraftExercise,
  ids: readonly number[],
  field: SetField,
  typed: Typed,
): DraftExercise {
  const sets = exercise.sets.map((set) =>
    ids.includes(set.id) ? { ...set, cells: { ...set.cells, [field]: { ...set.cells[field], typed } } } : set,
  );
  return { ...exercise, sets };
}

/**
 * The sets that follow along when a weight or an empty cell is typed in: those straight after it that are still
 * to do and show the same. Adding a plate to three sets is then one edit, and a pyramid is left alone.
 */
export function followersOf({ sets }: DraftExercise, id: number, field: SetField): number[] {
  const index = sets.findIndex((set) => set.id === id);
  const leader = sets[index];
  if (!leader || leader.doneAt !== undefined) return [];
  const { value } = readCell(field, leader.cells[field]);
  if (field !== 'weightKg' && value !== undefined) return [];
  const followers: number[] = [];
  for (const set of sets.slice(index + 1)) {
    const isAlike = !set.warmup === !leader.warmup && readCell(field, set.cells[field]).value === value;
    if (set.doneAt !== undefined || !isAlike) break;
    followers.push(set.id);
  }
  return followers;
}

/** Shows a typed "90" as 1:30, so that the athlete sees how it was understood. */
export function tidyTimes(exercise: DraftExercise): DraftExercise {
  const sets = exercise.sets.map((set) => {
    const cell = set.cells.seconds;
    const { value } = readCell('seconds', cell);
    if (!cell?.typed || value === undefined) return set;
    const typed = { ...cell.typed, text: cellText('seconds', { began: value }, 1) };
    return { ...set, cells: { ...set.cells, seconds: { ...cell, typed } } };
  });
  return { ...exercise, sets };
}
