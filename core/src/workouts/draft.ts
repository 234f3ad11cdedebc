import type { WorkoutEntry } from '../api/training';
import type { WorkoutContent, WorkoutExercise, WorkoutSet, WorkoutType } from '../api/workouts';
import { localDateOf, type LocalDate } from '../calendar';
import { exerciseKey, findExercise } from '../exercises/names';
import { SET_FIELDS, type Cell, type SetField } from './cells';
import type { PastExercises } from './history';

export interface DraftSet {
  cells: Partial<Record<SetField, Cell>>;
  /** Unique within its exercise. */
  id: number;
  warmup?: boolean;
  /** In a live workout, when it was ticked. */
  doneAt?: number;
}

export interface DraftExercise {
  id: number;
  name: string;
  /** The columns shown. */
  fields: SetField[];
  sets: DraftSet[];
}

export interface Rest {
  startedAt: number;
  endsAt: number;
}

/** A workout in the editor, as plain data that is stored at every change. Times are epoch milliseconds. */
export interface Draft {
  /** The id that the workout is saved under, so that saving twice makes one entry. */
  id: string;
  date: LocalDate;
  title: string;
  type: WorkoutType;
  /** As typed. Left empty in a live workout, the clock gives it. */
  duration: string;
  notes: string;
  exercises: DraftExercise[];
  /** Set in a live workout only. */
  liveSince?: number;
  rest?: Rest;
  /** The saved workout that is being edited, as it was when the editing began. */
  original?: WorkoutEntry;
  /** Something was changed since it was opened. */
  edited?: boolean;
  /** A save was refused, so every problem is now shown at its field. */
  refused?: boolean;
}

/** A past workout to repeat, or a session of a plan. */
export type WorkoutTemplate = Pick<WorkoutContent, 'title' | 'type' | 'exercises'>;

export const TRACKINGS: { label: string; fields: SetField[] }[] = [
  { label: 'Weight × reps', fields: ['weightKg', 'reps'] },
  { label: 'Body weight', fields: ['reps'] },
  { label: 'Time', fields: ['seconds'] },
  { label: 'Weight and time', fields: ['weightKg', 'seconds'] },
  { label: 'Distance and time', fields: ['distanceM', 'seconds'] },
];

const OUTDOOR_CARDIO = ['Brisk Walk', 'Cycling', 'Swimming'];

function usualFields(name: string): SetField[] {
  const known = findExercise(name);
  if (!known || known.measure === 'weight') return ['weightKg', 'reps'];
  if (known.measure === 'bodyweight') return ['reps'];
  if (known.pattern === 'carry') return ['weightKg', 'seconds'];
  const coversGround = known.equipment.includes('machine') || OUTDOOR_CARDIO.includes(known.name);
  return coversGround ? ['distanceM', 'seconds'] : ['seconds'];
}

/** Every number that the sets hold gets a column. Other apps fill unused columns with zeros, which get none. */
function fieldsFor({ name, sets }: WorkoutExercise): SetField[] {
  const used = SET_FIELDS.filter((field) => sets.some((set) => set[field]));
  const usual = usualFields(name);
  return used.every((field) => usual.includes(field)) ? usual : used;
}

export function draftSet(id: number, set: WorkoutSet): DraftSet {
  const cells = SET_FIELDS.flatMap((field) =>
    set[field] === undefined ? [] : [[field, { began: set[field] }] as const],
  );
  return { id, warmup: set.warmup, cells: Object.fromEntries(cells) };
}

export function draftExercise(id: number, exercise: WorkoutExercise): DraftExercise {
  return {
    id,
    name: exercise.name,
    fields: fieldsFor(exercise),
    sets: exercise.sets.map((set, index) => draftSet(index, set)),
  };
}

export function blankDraft(id: string, now: number): Draft {
  return { id, date: localDateOf(now), title: '', type: 'strength', duration: '', notes: '', exercises: [] };
}

export function draftOfSaved(workout: WorkoutEntry): Draft {
  const { id, date, title, type, durationMin, notes = '', exercises } = workout;
  return {
    id,
    date,
    title,
    type,
    notes,
    duration: durationMin > 0 ? String(durationMin) : '',
    exercises: exercises.map((exercise, index) => draftExercise(index, exercise)),
    original: workout,
  };
}

/** A plan may name a lift without a weight. Last time's working weight is the best guess. */
function withKnownWeights({ name, sets }: WorkoutExercise, past: PastExercises): WorkoutExercise {
  const weightKg = past.get(exerciseKey(name))?.lastSets.findLast(({ warmup }) => !warmup)?.weightKg;
  if (findExercise(name)?.measure !== 'weight' || sets.some((set) => set.weightKg !== undefined))
    return { name, sets };
  return { name, sets: sets.map((set) => (set.warmup ? set : { ...set, weightKg })) };
}

export function liveDraft(id: string, now: number, past: PastExercises, template?: WorkoutTemplate): Draft {
  const draft = { ...blankDraft(id, now), liveSince: now };
  if (!template) return draft;
  const exercises = template.exercises.map((exercise, index) =>
    draftExercise(index, withKnownWeights(exercise, past)),
  );
  return { ...draft, title: template.title, type: template.type, exercises };
}

/** False while discarding the draft would lose nothing. */
export function hasContent({ title, duration, notes, exercises }: Draft): boolean {
  return exercises.length > 0 || `${title}${duration}${notes}`.trim() !== '';
}

export function setsOf(draft: Draft): DraftSet[] {
  return draft.exercises.flatMap(({ sets }) => sets);
}
