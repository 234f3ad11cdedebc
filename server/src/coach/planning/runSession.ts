import type { PlanSession, RunKind } from '@athlete/core/api/coachPlan';
import { describePace, METRES_PER, type DistanceUnit } from '@athlete/core/units';
import { roughDistance } from '../phrases';
import type { Brief } from './brief';
import type { DayLimits } from './limits';
import type { Slot } from './outline';
import { trainingPace } from './vdot';

/** A tidy figure in the athlete's unit that stays within `mostM`. */
function tidy(distanceM: number, mostM: number, unit: DistanceUnit): number {
  const metres = METRES_PER[unit];
  const step = distanceM < 5_000 ? 0.1 : 0.5;
  const nearest = Math.round(distanceM / metres / step) * step;
  const most = Math.floor((mostM / metres) * 10 + 1e-9) / 10;
  return Math.floor(Math.max(0.1, Math.min(nearest, most)) * metres + 1e-6);
}

const TITLES: Record<RunKind, string> = {
  easy: 'Easy run',
  run_walk: 'Run and walk',
  long: 'Long run',
  tempo: 'Tempo run',
  intervals: 'Intervals',
  hills: 'Hill repeats',
};

/** Minutes of jogging, then of walking, by weeks of building. */
const RUN_WALK_STEPS = [
  [1, 2],
  [2, 2],
  [3, 1],
  [5, 1],
  [8, 1],
];
const SHORTEST_HARD_RUN_M = 2_500;
const LIGHTER_RUN = 0.6;

interface Prescription {
  note: string;
  pace?: number;
  fastM?: number;
}

function prescribe(kind: RunKind, distanceM: number, slot: Slot, { running, units }: Brief): Prescription {
  const paceFor = (intensity: 'threshold' | 'interval'): number | undefined =>
    running.vdot === undefined
      ? undefined
      : Math.min(running.easyPace, trainingPace(running.vdot, intensity));
  const at = (pace: number | undefined, feel: string): string =>
    pace ? `at about ${describePace(pace, units)}, ${feel}` : feel;
  const show = (metres: number): string => roughDistance(metres, units);

  if (kind === 'run_walk') {
    const [jog, walk] = RUN_WALK_STEPS[slot.stage] ?? RUN_WALK_STEPS[0] ?? [];
    return { note: `Walk for 3 min, then take turns: jog slowly for ${jog} min, walk for ${walk} min.` };
  }
  if (kind === 'tempo') {
    const pace = paceFor('threshold');
    const fastM = tidy(Math.min(distanceM * 0.45, 8_000), distanceM / 2, units);
    const warmUpM = tidy((distanceM - fastM) / 2, distanceM, units);
    return {
      pace,
      fastM,
      note: `${show(warmUpM)} easy, then ${show(fastM)} ${at(pace, 'comfortably hard')}. Finish easy.`,
    };
  }
  if (kind === 'intervals') {
    const pace = paceFor('interval');
    const repeatM = distanceM < 3_500 ? 200 : distanceM < 8_500 ? 400 : distanceM < 12_000 ? 800 : 1_000;
    const repeats = Math.min(8, Math.floor((distanceM * 0.38) / repeatM));
    const work = `${repeats} × ${repeatM} m ${at(pace, 'hard but even')}`;
    const warmUpM = tidy(distanceM * 0.25, distanceM, units);
    return {
      pace,
      fastM: repeats * repeatM,
      note: `${show(warmUpM)} easy, then ${work}, with a ${repeatM > 400 ? 400 : 200} m jog between. Finish easy.`,
    };
  }
  if (kind === 'hills') {
    const repeats = Math.max(4, Math.min(10, Math.round(distanceM / 900)));
    return {
      note: `Run a third of it easy, then ${repeats} × 45 s strongly uphill, jogging back down. Finish easy.`,
    };
  }
  const pace = running.vdot === undefined ? undefined : running.easyPace;
  const fuel = (distanceM / 1_000) * running.easyPace > 5_400 ? ' Take water and something to eat.' : '';
  return { pace, note: `Run ${at(pace, 'slowly enough to talk in full sentences')}.${fuel}` };
}

/** The run for a slot, cut to the time there is and to `capM`. */
export function runSession(slot: Slot, limits: DayLimits, capM: number, brief: Brief): PlanSession {
  const { running, units, memory } = brief;
  // Runs that fill their time would otherwise stay the same when made easier.
  const usedShare = 1 + 0.1 * Math.min(0, memory.effort ?? 0);
  const timeM = limits.minutes ? ((limits.minutes * usedShare * 60) / running.easyPace) * 1_000 : Infinity;
  const mostM = Math.min(capM, timeM, memory.maxRunM ?? Infinity);
  const fitted = Math.min(slot.distanceM ?? running.longestM * 0.7, mostM);
  // A distance asked for in the other unit is tidy as it stands.
  const isAsAsked = fitted === memory.workout?.distanceM && !limits.lighter;
  const distanceM = isAsAsked
    ? Math.floor(fitted)
    : tidy(fitted * (limits.lighter ? LIGHTER_RUN : 1), mostM, units);

  const wanted = slot.runKind ?? 'easy';
  const isHard = wanted === 'tempo' || wanted === 'intervals' || wanted === 'hills';
  const avoided = limits.avoid.includes(wanted);
  let kind: RunKind = limits.lighter || (isHard && distanceM < SHORTEST_HARD_RUN_M) ? 'easy' : wanted;
  if (avoided && kind === wanted)
    kind = wanted === 'intervals' && !limits.avoid.includes('tempo') ? 'tempo' : 'easy';
  if (running.walks && slot.stage < RUN_WALK_STEPS.length && (kind === 'easy' || kind === 'long'))
    kind = 'run_walk';

  const { note, pace, fastM = 0 } = prescribe(kind, distanceM, slot, brief);
  // The jogs between repeats are slower than easy, which uses up what the repeats gain.
  const savedSec = kind === 'tempo' && pace ? (fastM / 1_000) * (running.easyPace - pace) : 0;
  const seconds = (distanceM / 1_000) * running.easyPace - savedSec;
  return {
    date: slot.date,
    type: 'run',
    title: TITLES[kind],
    durationMin: Math.max(1, Math.round(seconds / 60)),
    distanceM,
    runKind: kind,
    ...(pace && { targetPaceSecPerKm: Math.round(pace) }),
    note,
  };
}
