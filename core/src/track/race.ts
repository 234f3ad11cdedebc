import { EFFORT_DISTANCES_M } from '../api/runConstants';
import type { BestEffort } from '../api/runs';
import { fastestStretch, withoutBridges } from './bestEfforts';
import { fitTrack } from './measureRun';
import { secondsAt, type Mark } from './timeline';
import type { TrackPoint } from './trackMeter';

/** A fix is always a little old. Past this age the athlete is taken to have stopped, and to be losing time. */
const FRESH_SEC = 10;

export interface RaceStanding {
  /** Negative when behind. */
  secondsAhead: number;
  /** The rival's whole distance has been run, and the margin is final. */
  isOver: boolean;
}

/** The timeline of a best effort, paced as it was run inside a run of `runM`. */
export function effortTimeline(track: readonly TrackPoint[], runM: number, effort: BestEffort): Mark[] {
  const lengthM = EFFORT_DISTANCES_M[effort.name];
  const timeline = withoutBridges(fitTrack(track, runM) ?? []);
  const fromM = fastestStretch(timeline, lengthM)?.fromM ?? Infinity;
  const fromSec = secondsAt(timeline, fromM);
  const inside = timeline
    .map(({ distanceM, movingSec }) => ({ distanceM: distanceM - fromM, movingSec: movingSec - fromSec }))
    .filter(({ distanceM, movingSec }) => distanceM > 0 && distanceM < lengthM && movingSec < effort.seconds);
  return [{ distanceM: 0, movingSec: 0 }, ...inside, { distanceM: lengthM, movingSec: effort.seconds }];
}

/** How much sooner than the rival the athlete reached `distanceM`, or the rival's finish if that is nearer. */
export function standingAt(rival: readonly Mark[], mine: readonly Mark[], distanceM: number): RaceStanding {
  const finishM = rival.at(-1)?.distanceM ?? 0;
  const atM = Math.min(distanceM, finishM);
  return { secondsAhead: secondsAt(rival, atM) - secondsAt(mine, atM), isOver: distanceM >= finishM };
}

export function standingNow(rival: readonly Mark[], mine: readonly Mark[], movingSec: number): RaceStanding {
  const last = mine.at(-1) ?? { distanceM: 0, movingSec: 0 };
  const standing = standingAt(rival, mine, last.distanceM);
  if (standing.isOver) return standing;
  const mySec = Math.max(last.movingSec, movingSec - FRESH_SEC);
  return { secondsAhead: secondsAt(rival, last.distanceM) - mySec, isOver: false };
}

/** A timeline in at most `most` even steps, which is small enough to store with a run in progress. */
export function coarsened(timeline: readonly Mark[], most: number): Mark[] {
  const every = Math.ceil(timeline.length / most);
  return timeline.filter((_, index) => index % every === 0 || index === timeline.length - 1);
}
