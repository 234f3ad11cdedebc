import { METRES_PER, paceSecPerKm, type DistanceUnit } from '../units';
import { metresAt, secondsAt, type Mark } from './timeline';

const CURRENT_PACE_SEC = 20;
/** Slower than this is standing about, which has no pace worth showing. */
const SLOWEST_SEC_PER_KM = 30 * 60;
/** A last part shorter than this is not a split of its own. */
const SHORTEST_SPLIT_M = 50;
/** Absorbs rounding, so that a run of exactly 5 km has five whole splits. */
const WHOLE_WITHIN_M = 0.5;
const PROFILE = { mostSamples: 100, shortestSampleM: 100 };

export interface Split {
  /** From 1. */
  number: number;
  /** A whole kilometre or mile, except in the last split. */
  distanceM: number;
  seconds: number;
  secPerKm: number;
}

function paceOver(distanceM: number, seconds: number): number {
  return (seconds / distanceM) * METRES_PER.km;
}

/** The pace of about the last 20 s, or null at the very start, while standing, and while no fixes come. */
export function currentPace(timeline: readonly Mark[], movingSec: number): number | null {
  const last = timeline.at(-1);
  if (!last || paceSecPerKm(last.distanceM, movingSec) === null) return null;
  if (movingSec - last.movingSec > CURRENT_PACE_SEC) return null;
  const sinceSec = Math.max(timeline[0]?.movingSec ?? 0, last.movingSec - CURRENT_PACE_SEC);
  const secPerKm = paceOver(last.distanceM - metresAt(timeline, sinceSec), last.movingSec - sinceSec);
  return secPerKm <= SLOWEST_SEC_PER_KM ? secPerKm : null;
}

export function countWholeSplits(distanceM: number, unit: DistanceUnit): number {
  return Math.floor((distanceM + WHOLE_WITHIN_M) / METRES_PER[unit]);
}

export function splitAt(timeline: readonly Mark[], number: number, unit: DistanceUnit): Split {
  const fromM = (number - 1) * METRES_PER[unit];
  const totalM = timeline.at(-1)?.distanceM ?? 0;
  const distanceM = number <= countWholeSplits(totalM, unit) ? METRES_PER[unit] : totalM - fromM;
  const seconds = secondsAt(timeline, fromM + distanceM) - (number === 1 ? 0 : secondsAt(timeline, fromM));
  return { number, distanceM, seconds, secPerKm: paceOver(distanceM, seconds) };
}

/** Each kilometre or mile, and then what is left over. */
export function splitsOf(timeline: readonly Mark[], unit: DistanceUnit): Split[] {
  const totalM = timeline.at(-1)?.distanceM ?? 0;
  const whole = countWholeSplits(totalM, unit);
  const length = totalM - whole * METRES_PER[unit] >= SHORTEST_SPLIT_M ? whole + 1 : whole;
  return Array.from({ length }, (_, index) => splitAt(timeline, index + 1, unit));
}

/** The pace of equal parts of a run, each at the distance where it ends. Long stops are levelled off. */
export function paceProfile(timeline: readonly Mark[]): { distanceM: number; secPerKm: number }[] {
  const totalM = timeline.at(-1)?.distanceM ?? 0;
  const length = Math.min(PROFILE.mostSamples, Math.floor(totalM / PROFILE.shortestSampleM));
  const partM = totalM / length;
  return Array.from({ length }, (_, index) => {
    const distanceM = partM * (index + 1);
    const seconds = secondsAt(timeline, distanceM) - secondsAt(timeline, partM * index);
    return { distanceM, secPerKm: Math.min(SLOWEST_SEC_PER_KM, paceOver(partM, seconds)) };
  });
}
