// Apart from the schemas, so that measuring a run does not load zod.

/** Over 80 hours at one fix a second. */
export const MAX_ROUTE_FIXES = 300_000;

export const MAX_RUN = { distanceM: 5_000_000, movingSec: 30 * 86_400 };

export const EFFORT_DISTANCES_M = {
  '1k': 1_000,
  mile: 1_609.34,
  '5k': 5_000,
  '10k': 10_000,
  half: 21_097.5,
  marathon: 42_195,
} as const;
export type EffortName = keyof typeof EFFORT_DISTANCES_M;
