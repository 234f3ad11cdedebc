import { addDays } from 'date-fns/addDays';
import { workoutContentSchema, type WorkoutContent, type WorkoutSet } from '../api/workouts';
import { daysBetween, localDateOf } from '../calendar';
import { readCell, SET_FIELDS, type SetField } from './cells';
import { setsOf, type Draft, type DraftSet } from './draft';
import { suggestTitle } from './titles';

/** A clock that ran this long past the last tick was left running. */
const FORGOTTEN_AFTER_MS = 2 * 3_600_000;

const WHEN_MISSING: Record<SetField, string> = {
  weightKg: 'Enter the weight.',
  distanceM: 'Enter the distance.',
  reps: 'Enter the reps.',
  seconds: 'Enter the time.',
};

export interface SetProblem {
  field: SetField;
  message: string;
}

export function isBlank({ cells }: DraftSet, fields: readonly SetField[]): boolean {
  return fields.every((field) => {
    const { value, problem } = readCell(field, cells[field]);
    return value === undefined && problem === undefined;
  });
}

export function unreadableCell({ cells }: DraftSet, fields: readonly SetField[]): SetProblem | undefined {
  for (const field of fields) {
    const { problem } = readCell(field, cells[field]);
    if (problem) return { field, message: problem };
  }
  return undefined;
}

/** Why the set cannot count as done: a number is unreadable, or there is no effort to go with the weight. */
export function setProblem(set: DraftSet, fields: readonly SetField[]): SetProblem | undefined {
  const efforts = fields.filter((field) => field !== 'weightKg');
  const field = efforts.at(-1);
  const missing = field && isBlank(set, efforts) ? { field, message: WHEN_MISSING[field] } : undefined;
  return unreadableCell(set, fields) ?? missing;
}

/** Sets of a live workout that hold numbers but no tick. */
export function countUnticked({ liveSince, exercises }: Draft): number {
  if (liveSince === undefined) return 0;
  return exercises.flatMap(({ sets, fields }) =>
    sets.filter((set) => set.doneAt === undefined && !isBlank(set, fields)),
  ).length;
}

export function savedSet({ cells, warmup }: DraftSet, fields: readonly SetField[]): WorkoutSet {
  const set: WorkoutSet = warmup === undefined ? {} : { warmup };
  for (const field of SET_FIELDS) {
    const { value } = readCell(field, cells[field]);
    // A column that was switched off is dropped. An import's zeros never had one, and stay as they came.
    if (value !== undefined && (fields.includes(field) || value === 0)) set[field] = value;
  }
  return set;
}

export function tickedSoFar({ exercises }: Draft): WorkoutContent['exercises'] {
  return exercises.map(({ name, sets, fields }) => ({
    name,
    sets: sets.filter(({ doneAt }) => doneAt !== undefined).map((set) => savedSet(set, fields)),
  }));
}

function clockMinutes(draft: Draft, liveSince: number, now: number): number {
  const lastTick = Math.max(0, ...setsOf(draft).map(({ doneAt = 0 }) => doneAt));
  const end = lastTick > 0 && now - lastTick > FORGOTTEN_AFTER_MS ? lastTick : now;
  return Math.max(1, Math.round((end - liveSince) / 60_000));
}

function durationMin(draft: Draft, now: number): number {
  const typed = draft.duration.trim();
  if (typed !== '') return /^\d+$/.test(typed) ? Number(typed) : NaN;
  return draft.liveSince === undefined ? 0 : clockMinutes(draft, draft.liveSince, now);
}

/** The start keeps its time of day when the date is changed. */
function startedAt({ date, liveSince, original }: Draft): string | undefined {
  if (liveSince !== undefined)
    return addDays(liveSince, daysBetween(localDateOf(liveSince), date)).toISOString();
  if (!original?.startedAt || original.date === date) return original?.startedAt;
  return addDays(original.startedAt, daysBetween(original.date, date)).toISOString();
}

export type DetailProblems = Partial<Record<'date' | 'title' | 'durationMin' | 'notes', string>>;

function details(draft: Draft, now: number): Omit<WorkoutContent, 'exercises' | 'startedAt'> {
  const { date, type, original } = draft;
  const title = draft.title.trim() || suggestTitle(type, draft.exercises);
  const notes = draft.notes.trim() || (original?.notes === '' ? '' : undefined);
  return { date, title, type, notes, durationMin: durationMin(draft, now) };
}

/** The API's own rules, applied to the fields above the exercises. A running clock is no typing error. */
export function detailProblems(draft: Draft): DetailProblems {
  const { error } = workoutContentSchema.safeParse({
    ...details(draft, draft.liveSince ?? 0),
    exercises: [],
  });
  return Object.fromEntries(error?.issues.map(({ path, message }) => [String(path[0]), message]) ?? []);
}

export type Finished =
  { workout: WorkoutContent; problem?: undefined } | { workout?: undefined; problem: string };

/** The workout to save. In a live one, `unticked` is the athlete's word on the sets that have no tick. */
export function finishDraft(draft: Draft, now: number, unticked: 'done' | 'skipped'): Finished {
  const isLive = draft.liveSince !== undefined;
  const exercises: WorkoutContent['exercises'] = [];
  for (const { name, fields, sets } of draft.exercises) {
    const saved: WorkoutSet[] = [];
    for (const set of sets) {
      if (isLive && set.doneAt === undefined && unticked === 'skipped') continue;
      if (set.doneAt === undefined && isBlank(set, fields)) continue;
      // What was saved before, as by an import, is not held to the editor's rules until it is retyped.
      const isTyped = fields.some((field) => set.cells[field]?.typed);
      const problem = isTyped || isLive ? setProblem(set, fields) : undefined;
      if (problem) return { problem: `${name}: ${problem.message}` };
      saved.push(savedSet(set, fields));
    }
    if (saved.length > 0 || !isLive) exercises.push({ name, sets: saved });
  }

  // The suggested title speaks of what was done, not of what was skipped.
  const done = draft.exercises.filter(({ name }) => exercises.some((exercise) => exercise.name === name));
  const parsed = workoutContentSchema.safeParse({
    ...details({ ...draft, exercises: done }, now),
    exercises,
  });
  if (!parsed.success) return { problem: parsed.error.issues[0]?.message ?? 'Check the workout.' };
  return { workout: { ...parsed.data, startedAt: startedAt(draft) } };
}
