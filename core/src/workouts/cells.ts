import { workoutSetSchema, type WorkoutSet } from '../api/workouts';
import { readClock, readDecimal } from '../typedNumbers';
import { describeClock, KILOGRAMS_PER, METRES_PER, type UnitChoice } from '../units';

/** The numbers of a set, in the order of the editor's columns. */
export const SET_FIELDS = ['weightKg', 'distanceM', 'reps', 'seconds'] as const;
export type SetField = (typeof SET_FIELDS)[number];

/** Text as typed, with what 1 meant at the time: a later switch of units cannot change its value. */
export interface Typed {
  text: string;
  scale: number;
}

/** One number in the editor. Until something else is typed, it is exactly the one that it began with. */
export interface Cell {
  began?: number;
  typed?: Typed;
}

/** Stored units per typed unit. A bare time is minutes beside a distance, and seconds otherwise. */
export function scaleOf(
  field: SetField,
  fields: readonly SetField[],
  { units, weightUnit }: UnitChoice,
): number {
  if (field === 'weightKg') return KILOGRAMS_PER[weightUnit];
  if (field === 'distanceM') return METRES_PER[units];
  return field === 'seconds' && fields.includes('distanceM') ? 60 : 1;
}

function figure(field: SetField, value: number, scale: number): string {
  if (field === 'seconds') return describeClock(value);
  const precision = field === 'distanceM' ? 1_000 : 100;
  return String(Math.round((value / scale) * precision) / precision);
}

/** No value and no problem is an empty cell. */
export function readCell(field: SetField, { began, typed }: Cell = {}): { value?: number; problem?: string } {
  if (!typed) return { value: began };
  const { text, scale } = typed;
  if (text.trim() === '') return {};
  if (field === 'reps' && !/^\d+$/.test(text.trim())) return { problem: 'Enter a whole number of reps.' };

  const { value, problem } =
    field === 'seconds' ? readClock(text, scale === 60 ? 'minutes' : 'seconds') : readDecimal(text);
  if (problem !== undefined) return { problem };
  // 225 lb shows as 102.06 kg. Typing that again must not turn it into 225.004 lb.
  if (began !== undefined && figure(field, began, scale) === String(value)) return { value: began };
  const stored = field === 'seconds' ? value : value * scale;
  return workoutSetSchema.shape[field].safeParse(stored).success
    ? { value: stored }
    : { problem: 'That number is too large.' };
}

/** What the cell shows, in the units of `scale`. */
export function cellText(field: SetField, cell: Cell | undefined, scale: number): string {
  if (cell?.typed?.scale === scale) return cell.typed.text;
  const { value } = readCell(field, cell);
  return value === undefined ? (cell?.typed?.text ?? '') : figure(field, value, scale);
}

/** "60 kg × 10", "12 reps" or "5 km · 25:00". `short` leaves out the weight's unit, for a narrow column. */
export function describeSet(set: WorkoutSet, units: UnitChoice, length: 'short' | 'long' = 'long'): string {
  const shown = (field: SetField, unit: string): string | undefined => {
    const value = set[field];
    return value ? `${figure(field, value, scaleOf(field, [], units))} ${unit}`.trim() : undefined;
  };
  const weight = shown('weightKg', length === 'short' && set.reps ? '' : units.weightUnit);
  const lift =
    weight && set.reps !== undefined
      ? `${weight} × ${set.reps}`
      : (weight ?? shown('reps', set.reps === 1 ? 'rep' : 'reps'));
  return [lift, shown('distanceM', units.units), shown('seconds', '')].filter(Boolean).join(' · ') || '–';
}
