import { EFFORT_DISTANCES_M, type EffortName } from '../api/runConstants';
import type { BestEffort } from '../api/runs';
import { secondsAt, type Mark } from './timeline';
import type { TrackPoint } from './trackMeter';

/** A "5 km" that the watch made 4.97 km still counts, timed as if it had gone on at its average pace. */
const GRACE = 0.01;

/** 3.1 mi is how people write a 5 km, and 42.2 km a marathon. So close to the distance, the run's own time stands. */
const SAME_DISTANCE = 0.0025;

const EFFORTS = Object.entries(EFFORT_DISTANCES_M) as [EffortName, number][];

export interface Stretch {
  fromM: number;
  seconds: number;
}

/** A whole run's time for a standard distance that it comes close to. */
function secondsOver(lengthM: number, { distanceM, movingSec }: Mark): number {
  return Math.abs(distanceM - lengthM) <= lengthM * SAME_DISTANCE
    ? movingSec
    : (movingSec * lengthM) / distanceM;
}

/** The timeline with lost signal costing its time and earning no distance, so that a bridge can set no record. */
export function withoutBridges(track: readonly TrackPoint[]): Mark[] {
  let bridgedM = 0;
  return track.map(({ distanceM, movingSec, link }, index) => {
    if (link === 'bridged') bridgedM += distanceM - (track[index - 1]?.distanceM ?? 0);
    return { distanceM: distanceM - bridgedM, movingSec };
  });
}

/** The quickest `lengthM` of a timeline. Pace is constant between marks, so that stretch starts or ends on one. */
export function fastestStretch(timeline: readonly Mark[], lengthM: number): Stretch | undefined {
  const [first, last] = [timeline[0], timeline.at(-1)];
  if (!first || !last || last.distanceM < lengthM * (1 - GRACE)) return undefined;
  if (last.distanceM < lengthM) {
    const movingSec = last.movingSec - first.movingSec;
    return { fromM: 0, seconds: secondsOver(lengthM, { distanceM: last.distanceM, movingSec }) };
  }
  const best = { fromM: 0, seconds: Infinity };
  const consider = (fromM: number, seconds: number): void => {
    if (seconds < best.seconds) Object.assign(best, { fromM, seconds });
  };
  for (const { distanceM, movingSec } of timeline) {
    if (distanceM + lengthM <= last.distanceM)
      consider(distanceM, secondsAt(timeline, distanceM + lengthM) - movingSec);
    if (distanceM >= lengthM)
      consider(distanceM - lengthM, movingSec - secondsAt(timeline, distanceM - lengthM));
  }
  return best;
}

const toTenths = (seconds: number): number => Math.round(seconds * 10) / 10;

export function effortsAlong(track: readonly TrackPoint[]): BestEffort[] {
  const timeline = withoutBridges(track);
  return EFFORTS.flatMap(([name, lengthM]) => {
    const stretch = fastestStretch(timeline, lengthM);
    return stretch ? [{ name, seconds: toTenths(stretch.seconds) }] : [];
  });
}

/** With totals alone, the only effort that is known is the whole run, if it was a standard distance. */
export function effortsOfTotals({ distanceM, movingSec }: Mark): BestEffort[] {
  return EFFORTS.filter(
    ([, lengthM]) => movingSec > 0 && Math.abs(distanceM - lengthM) <= lengthM * GRACE,
  ).map(([name, lengthM]) => ({ name, seconds: toTenths(secondsOver(lengthM, { distanceM, movingSec })) }));
}
