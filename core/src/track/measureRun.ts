import type { RunContent, RunSummary } from '../api/runs';
import { paceSecPerKm } from '../units';
import { effortsAlong, effortsOfTotals } from './bestEfforts';
import { movingSecAt, tidyPauses } from './clock';
import type { Mark } from './timeline';
import { TrackMeter, type TrackPoint } from './trackMeter';

export type MeasurableRun = Pick<
  RunContent,
  'startedAt' | 'endedAt' | 'route' | 'pauses' | 'distanceM' | 'movingSec'
>;
export type RunMeasures = Pick<RunSummary, 'distanceM' | 'movingSec' | 'avgPaceSecPerKm' | 'bestEfforts'>;

/** A stated distance this close to the route's is a better reading of the same ground, such as a watch's own. */
const SAME_GROUND = 0.1;

/** The measured line of a finished run. */
export function trackOf(run: MeasurableRun): readonly TrackPoint[] {
  const [startMs, endMs] = [Date.parse(run.startedAt), Date.parse(run.endedAt)];
  const pauses = tidyPauses(run.pauses ?? [], startMs, endMs);
  const meter = new TrackMeter(startMs);
  for (const fix of run.route ?? []) if (fix.t <= endMs) meter.add(fix, pauses);
  return meter.track();
}

/** The track stretched to the run's stated distance, or null where it is too far off to give splits or efforts. */
export function fitTrack(track: readonly TrackPoint[], statedM: number): readonly TrackPoint[] | null {
  const measuredM = track.at(-1)?.distanceM ?? 0;
  if (measuredM === 0 || Math.abs(statedM - measuredM) > statedM * SAME_GROUND) return null;
  if (statedM === measuredM) return track;
  return track.map((point) => ({ ...point, distanceM: (point.distanceM / measuredM) * statedM }));
}

/** A run's totals and best efforts. Totals that the run states are kept, and the others are measured. */
export function measureRun(run: MeasurableRun): RunMeasures {
  const track = trackOf(run);
  const distanceM = run.distanceM ?? track.at(-1)?.distanceM ?? 0;
  const movingSec =
    run.movingSec ??
    Math.round(movingSecAt(Date.parse(run.endedAt), Date.parse(run.startedAt), run.pauses ?? []));
  const fitted = fitTrack(track, distanceM);
  return {
    distanceM,
    movingSec,
    avgPaceSecPerKm: paceSecPerKm(distanceM, movingSec),
    bestEfforts: fitted ? effortsAlong(fitted) : effortsOfTotals({ distanceM, movingSec }),
  };
}

/** Distance against time for a whole run: along its track if it has one that fits, and otherwise at an even pace. */
export function timelineOf(track: readonly TrackPoint[], totals: Mark): Mark[] {
  const fitted = fitTrack(track, totals.distanceM) ?? [];
  const clockSec = fitted.at(-1)?.movingSec ?? 0;
  // An imported file's timer may leave out pauses that its points do not show.
  const squeeze = clockSec > totals.movingSec ? totals.movingSec / clockSec : 1;
  return [
    { distanceM: 0, movingSec: 0 },
    ...fitted.map(({ distanceM, movingSec }) => ({ distanceM, movingSec: movingSec * squeeze })),
    { distanceM: totals.distanceM, movingSec: totals.movingSec },
  ];
}

/** A run this short is more likely a slip of the thumb than training, so the athlete is asked before it is saved. */
export function isShortRun({ distanceM, movingSec }: Mark): boolean {
  return distanceM < 100 || movingSec < 60;
}

/** The share of a run's time, from 0 to 1, that its line accounts for. Poor signal leaves the rest unmeasured. */
export function measuredShare(track: readonly TrackPoint[], movingSec: number): number {
  const linkedSec = track.reduce(
    (total, point, index) =>
      total + (point.link === 'none' ? 0 : point.movingSec - (track[index - 1]?.movingSec ?? 0)),
    0,
  );
  return movingSec > 0 ? Math.min(1, linkedSec / movingSec) : 0;
}
