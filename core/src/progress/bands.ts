import { paceSecPerKm } from '../units';
import type { CountedRun } from './entries';

export const DISTANCE_BAND_NAMES = ['1k', '5k', '10k', 'half', 'marathon'] as const;
export type DistanceBand = (typeof DISTANCE_BAND_NAMES)[number];

const BAND_STARTS_M: Record<DistanceBand, number> = {
  '1k': 1_000,
  '5k': 5_000,
  '10k': 10_000,
  half: 21_097.5,
  marathon: 42_195,
};

/** A watch often reads a measured 5 km course as 4.97 km. */
const GRACE = 0.99;

/** The highest band that the distance reaches. */
export function bandOf(distanceM: number): DistanceBand | undefined {
  return DISTANCE_BAND_NAMES.findLast((band) => distanceM >= BAND_STARTS_M[band] * GRACE);
}

/** The run's band and average pace, unless it is too short for a band or has no time. */
export function bandedPaceOf(run: CountedRun): { band: DistanceBand; paceSecPerKm: number } | undefined {
  const band = bandOf(run.distanceM);
  const pace = paceSecPerKm(run.distanceM, run.movingSec);
  return band && pace ? { band, paceSecPerKm: pace } : undefined;
}
