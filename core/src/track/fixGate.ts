import type { Fix } from '../api/runs';
import { speedBetween } from './geo';

const MAX_ACCURACY_M = 30;
export const MAX_SPEED_M_PER_SEC = 12;

/** How long fixes are held before they are trusted to begin a line. */
const TRIAL_MS = 12_000;
const TRIAL_FIXES = { least: 4, most: 30 };
/** A receiver has settled once its accuracy is within this factor of the best in the trial. */
const SETTLED_FACTOR = 1.5;

/** Whether a fix says where the athlete is. One of unknown accuracy is left to the speed rule. */
export function isUsable({ lat, lng, acc }: Fix): boolean {
  return (lat !== 0 || lng !== 0) && (acc === null || (acc >= 0 && acc <= MAX_ACCURACY_M));
}

export const isReachable = (from: Fix, to: Fix): boolean => speedBetween(from, to) <= MAX_SPEED_M_PER_SEC;

const spanMs = (from?: Fix, to?: Fix): number => (from && to ? to.t - from.t : 0);

export function isTrialOver(held: readonly Fix[]): boolean {
  if (held.length < TRIAL_FIXES.least) return false;
  return held.length >= TRIAL_FIXES.most || spanMs(held[0], held.at(-1)) >= TRIAL_MS;
}

/**
 * The held fixes that can begin a line: the longest chain that obeys the speed rule, from where its accuracy has
 * settled. The speed rule alone cannot judge a first fix, and a wrong one would have it drop all the right ones.
 */
export function trustedOpening(held: readonly Fix[]): Fix[] {
  let longest: Fix[] = [];
  for (let first = 0; held.length - first > longest.length; first++) {
    const chain: Fix[] = [];
    for (const fix of held.slice(first)) {
      const last = chain.at(-1);
      if (!last || isReachable(last, fix)) chain.push(fix);
    }
    if (chain.length > longest.length) longest = chain;
  }
  if (longest.length * 2 <= held.length) return [];

  const early = longest.filter((fix) => spanMs(longest[0], fix) <= TRIAL_MS);
  const settledM = SETTLED_FACTOR * Math.min(...early.map((fix) => fix.acc ?? Infinity));
  return longest.slice(longest.findIndex((fix) => (fix.acc ?? 0) <= settledM));
}
