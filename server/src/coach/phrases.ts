import type { Weekday } from '@athlete/core/api/coachPlan';
import { EFFORT_DISTANCES_M } from '@athlete/core/api/runs';
import { EQUIPMENT, type Equipment } from '@athlete/core/exercises/traits';
import { describeWeight, METRES_PER, weightIn, type DistanceUnit, type MassUnit } from '@athlete/core/units';

const lists = new Intl.ListFormat('en-GB');

/** "a, b and c". */
export const listOf = (items: string[]): string => lists.format(items);

/** Joins the parts that are there. */
export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');
export const paragraphs = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join('\n\n');

const DAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export const dayList = (days: Weekday[]): string => listOf(days.map((day) => DAY_NAMES[day]));

const EQUIPMENT_NAMES: Record<Equipment, string> = {
  barbell: 'a barbell',
  rack: 'a rack',
  bench: 'a bench',
  dumbbell: 'dumbbells',
  kettlebell: 'a kettlebell',
  machine: 'machines',
  cable: 'cables',
  band: 'bands',
  pullup_bar: 'a pull-up bar',
  medicine_ball: 'a medicine ball',
};

export function equipmentPhrase(equipment: Equipment[]): string {
  if (equipment.length === 0) return 'no equipment';
  const missing = EQUIPMENT.filter((item) => !equipment.includes(item));
  if (missing.length === 0) return 'a full gym';
  const names = (items: Equipment[]): string => listOf(items.map((item) => EQUIPMENT_NAMES[item]));
  return missing.length <= 3 ? `a gym without ${names(missing)}` : names(equipment);
}

/** "6.5 km": a planned distance has no use for a second decimal. */
export function roughDistance(distanceM: number, unit: DistanceUnit): string {
  return `${Number((distanceM / METRES_PER[unit]).toFixed(1))} ${unit}`;
}

/** A weight at hand, in the unit that is written on it: 25 lb dumbbells are not called 11.34 kg. */
export function statedWeight(weightKg: number, unit: MassUnit): string {
  const isRound = (each: MassUnit): boolean => Math.round(weightIn(weightKg, each) * 100) % 25 === 0;
  const other = unit === 'kg' ? 'lb' : 'kg';
  return describeWeight(weightKg, !isRound(unit) && isRound(other) ? other : unit);
}

/** A race keeps its own name in either unit: nobody enters a 3.1 mi. */
export function raceName(distanceM: number, units: DistanceUnit): string {
  if (distanceM === EFFORT_DISTANCES_M.marathon) return 'marathon';
  if (distanceM === EFFORT_DISTANCES_M.half) return 'half marathon';
  if (distanceM % 1_000 === 0) return roughDistance(distanceM, 'km');
  return roughDistance(distanceM, Math.round(distanceM) % 100 === 0 ? units : 'mi');
}
