import type { PlanSession } from '@athlete/core/api/coachPlan';
import type { Brief } from './brief';

/** What sets a session apart from another within the same limits. */
export const contentsOf = ({ exercises = [], runKind }: PlanSession): string[] =>
  runKind ? [runKind] : exercises.map(({ name }) => name);

/** Zero for what the athlete has not passed over, and higher the more lately they did. */
export const staleness = (name: string, { memory }: Brief): number =>
  (memory.workout?.passedOver?.indexOf(name) ?? -1) + 1;

/** The options that the athlete has not passed over or, with none left, the one that they saw longest ago. */
export function freshest<Option extends { name: string }>(options: Option[], brief: Brief): Option[] {
  const least = Math.min(...options.map(({ name }) => staleness(name, brief)));
  return options.filter(({ name }) => staleness(name, brief) === least);
}
