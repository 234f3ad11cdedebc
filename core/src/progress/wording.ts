import type { EffortName } from '../api/runs';
import { pluralize } from '../text';
import {
  describeClock,
  describeDistance,
  describePace,
  describeWeight,
  KILOGRAMS_PER,
  type MassUnit,
  type UnitChoice,
} from '../units';
import type { ExerciseMeasure, RecordCategory } from './records';

/** Names of the standard distances, which the bands share. */
export const DISTANCE_LABELS: Record<EffortName, string> = {
  '1k': '1 km',
  mile: 'Mile',
  '5k': '5 km',
  '10k': '10 km',
  half: 'Half marathon',
  marathon: 'Marathon',
};

export const MEASURE_LABELS: Record<ExerciseMeasure, string> = {
  weightKg: 'Heaviest weight',
  estimatedMaxKg: 'Estimated 1RM',
  reps: 'Most reps',
  seconds: 'Longest set',
  distanceM: 'Farthest set',
};

/** What a record is for, without its exercise: "Heaviest weight", "Fastest 5 km". */
export function describeCategory(category: RecordCategory): string {
  switch (category.measure) {
    case 'longestRun':
      return 'Longest run';
    case 'effort':
      return `Fastest ${DISTANCE_LABELS[category.effort].toLowerCase()}`;
    case 'bandPace':
      return `Best pace, ${DISTANCE_LABELS[category.band].toLowerCase()}+`;
    default:
      return MEASURE_LABELS[category.measure];
  }
}

export function describeMeasure(
  measure: RecordCategory['measure'],
  value: number,
  { units, weightUnit }: UnitChoice,
): string {
  switch (measure) {
    case 'weightKg':
      return describeWeight(value, weightUnit);
    case 'estimatedMaxKg':
      return describeRoundedWeight(value, weightUnit, 1);
    case 'reps':
      return pluralize(value, 'rep');
    case 'seconds':
    case 'effort':
      return describeClock(value);
    case 'distanceM':
      return value < 1_000 ? `${Math.round(value)} m` : describeDistance(value, units);
    case 'longestRun':
      return describeDistance(value, units);
    case 'bandPace':
      return describePace(value, units);
  }
}

/** For totals and estimates, where hundredths would be noise: "12,480 kg". */
export function describeRoundedWeight(weightKg: number, unit: MassUnit, decimals = 0): string {
  const kilogramsPerStep = KILOGRAMS_PER[unit] / 10 ** decimals;
  return describeWeight(Math.round(weightKg / kilogramsPerStep) * kilogramsPerStep, unit);
}
