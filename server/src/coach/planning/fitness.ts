import type { CoachMemory, SharedLogs } from '@athlete/core/api/coachPlan';
import { EFFORT_DISTANCES_M } from '@athlete/core/api/runs';
import { daysBetween, shiftDate, type LocalDate } from '@athlete/core/calendar';
import type { BrainRequest } from '../request';
import { trainingPace, vdotOf, vdotOfEasyPace } from './vdot';

export interface DatedRun {
  date: LocalDate;
  distanceM: number;
}

/** Where the athlete's running stands. */
export interface RunFitness {
  /** Where the distances come from. */
  source: 'logs' | 'plan' | 'stated' | 'assumed';
  weeklyM: number;
  longestM: number;
  runsPerWeek?: number;
  /** What the long-run cap starts from. A stated or assumed longest run counts as run yesterday. */
  recent: DatedRun[];
  /** Absent when nothing is known about pace: runs then go by feel. */
  vdot?: number;
  /** A guess while there is no `vdot`, used only to say how long a run takes. */
  easyPace: number;
  walks: boolean;
}

const CAP_WINDOW_DAYS = 30;
const CAP_GROWTH = 1.1;
/** The cap for someone with no run in the window. */
const FIRST_RUN_M = 3_000;
const SHORTEST_COUNTED_M = 1_000;

/** No training run may exceed 110% of the longest in the 30 days before it. */
export function longRunCap(date: LocalDate, runs: DatedRun[]): number {
  const earliest = shiftDate(date, -CAP_WINDOW_DAYS);
  const longest = runs.reduce(
    (most, run) => (run.distanceM > most && run.date >= earliest && run.date < date ? run.distanceM : most),
    0,
  );
  return longest > 0 ? longest * CAP_GROWTH : FIRST_RUN_M;
}

/** The weeks that these dates cover, from the first to the last. */
export function weeksCovered(dates: LocalDate[]): number {
  const sorted = dates.toSorted();
  const [first, last] = [sorted[0], sorted.at(-1)];
  return first && last ? Math.max(1, Math.round((daysBetween(first, last) + 2) / 7)) : 1;
}

/** The shared logs of the last 30 days. Runs too short or fast to be real training are left out. */
export function recentLogs({ logs, today }: BrainRequest): SharedLogs {
  const isRecent = ({ date }: { date: LocalDate }): boolean =>
    date <= today && daysBetween(date, today) <= CAP_WINDOW_DAYS;
  return {
    runs: (logs?.runs ?? []).filter(
      (run) =>
        isRecent(run) &&
        run.distanceM >= SHORTEST_COUNTED_M &&
        !(run.movingSec > 0 && run.distanceM / run.movingSec > 7),
    ),
    workouts: (logs?.workouts ?? []).filter(isRecent),
  };
}

function assumedRunning(
  { level, race }: CoachMemory,
  knownNonRunner: boolean,
): [weeklyM: number, longestM: number] {
  const raceM = race?.distanceM ?? 0;
  if (knownNonRunner || (level === 'beginner' && raceM <= 16_000)) return [7_500, 2_700];
  if (level === 'beginner') return raceM > 30_000 ? [20_000, 8_000] : [12_000, 5_000];
  const scale = level === 'advanced' ? 1.5 : 1;
  if (raceM > 30_000) return [32_000 * scale, 14_000 * scale];
  if (raceM > 14_000) return [20_000 * scale, 9_000 * scale];
  if (level === 'advanced') return [40_000, 14_000];
  return level === 'intermediate' || race?.goalSec || raceM > 8_000 ? [18_000, 7_000] : [12_000, 5_000];
}

function paceFitness(
  runs: SharedLogs['runs'],
  memory: CoachMemory,
): Pick<RunFitness, 'vdot' | 'easyPace'> | undefined {
  const timed = runs.filter(({ movingSec, distanceM }) => movingSec > 0 && movingSec / distanceM < 0.9);
  const paces = timed.map((run) => (run.movingSec * 1_000) / run.distanceM).sort((a, b) => a - b);
  const usualPace = memory.easyPaceSecPerKm ?? paces[Math.floor(paces.length / 2)];
  const efforts = timed
    .flatMap(({ distanceM, movingSec, bestEfforts = [] }) => [
      { distanceM, seconds: movingSec },
      ...bestEfforts.map(({ name, seconds }) => ({ distanceM: EFFORT_DISTANCES_M[name], seconds })),
    ])
    .filter(({ distanceM, seconds }) => distanceM >= 1_500 && distanceM / seconds < 7 && seconds > 0)
    .map(({ distanceM, seconds }) => vdotOf(distanceM, seconds));

  const { recentResult } = memory;
  if (recentResult) {
    const vdot = Math.max(15, vdotOf(recentResult.distanceM, recentResult.seconds), ...efforts);
    return { vdot, easyPace: memory.easyPaceSecPerKm ?? trainingPace(vdot, 'easy') };
  }
  if (usualPace === undefined) return undefined;
  // Everyday runs understate fitness, so their usual pace is read as easy running rather than as a race.
  return { vdot: Math.max(15, vdotOfEasyPace(usualPace), ...efforts), easyPace: usualPace };
}

const GUESSED_EASY_PACE = { beginner: 480, intermediate: 390, advanced: 330 };
const RUN_WALK_PACE = 540;

export function runFitness(request: BrainRequest, logs: SharedLogs, memory: CoachMemory): RunFitness {
  const { today, plan, missedDates = [] } = request;
  // Without logs, the earlier days of the current plan are the best record there is.
  const followed = (plan?.sessions ?? []).flatMap(({ date, distanceM }) =>
    distanceM && date < today && daysBetween(date, today) <= CAP_WINDOW_DAYS && !missedDates.includes(date)
      ? [{ date, distanceM }]
      : [],
  );
  const hasFollowedAWeek =
    plan !== undefined && daysBetween(plan.startDate, today) >= 7 && followed.length > 0;
  const known: DatedRun[] = logs.runs.length > 0 ? logs.runs : hasFollowedAWeek ? followed : [];
  const pace = paceFitness(logs.runs, memory);

  let distances: Pick<RunFitness, 'source' | 'weeklyM' | 'longestM' | 'runsPerWeek' | 'recent'>;
  if (known.length > 0) {
    const weeks = weeksCovered(known.map(({ date }) => date));
    distances = {
      source: logs.runs.length > 0 ? 'logs' : 'plan',
      weeklyM: known.reduce((total, run) => total + run.distanceM, 0) / weeks,
      longestM: Math.max(...known.map((run) => run.distanceM)),
      runsPerWeek: Math.max(1, Math.round(known.length / weeks)),
      // A run logged earlier today still counts towards today's cap.
      recent: known.map(({ date, distanceM }) => ({
        date: date === today ? shiftDate(date, -1) : date,
        distanceM,
      })),
    };
  } else {
    const { weeklyDistanceM, longestRunM, recentResult } = memory;
    const [assumedWeekly, assumedLongest] = assumedRunning(
      memory,
      weeklyDistanceM === 0 || (logs.workouts.length > 0 && !memory.race && !recentResult),
    );
    const longestM = Math.max(
      SHORTEST_COUNTED_M,
      longestRunM ||
        (weeklyDistanceM
          ? Math.min(
              24_000,
              weeklyDistanceM * ((memory.runsPerWeek ?? memory.daysPerWeek ?? 3) <= 2 ? 0.5 : 0.37),
            )
          : Math.max(assumedLongest, Math.min(recentResult?.distanceM ?? 0, 12_000))),
    );
    distances = {
      source: weeklyDistanceM || longestRunM ? 'stated' : 'assumed',
      weeklyM: weeklyDistanceM || (longestRunM ? longestM * 2.4 : Math.max(assumedWeekly, longestM * 2.2)),
      longestM,
      recent: [{ date: shiftDate(today, -1), distanceM: longestM }],
    };
  }
  const walks =
    distances.longestM < (memory.level === 'beginner' && distances.source !== 'stated' ? 4_100 : 2_500) &&
    !pace;
  const guess = walks ? RUN_WALK_PACE : GUESSED_EASY_PACE[memory.level ?? 'intermediate'];
  return { ...distances, easyPace: guess, ...pace, walks };
}
