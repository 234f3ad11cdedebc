import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { MAX_ROUTE_FIXES, runContentSchema, type Fix, type Pause } from '@athlete/core/api/runs';
import { applyRunEdit, type EditedRun } from '@athlete/core/runEdit';
import { movingSecAt, tidyPauses } from '@athlete/core/track/clock';
import { speedBetween } from '@athlete/core/track/geo';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { UnusableFile } from '../limits';
import type { Activity } from './activity';
import type { FileFindings } from './findings';
import { fitText } from './text';

const RUNNING = /run|jog|treadmill/i;
const UNNAMED_SPORT = /^(\d*|other|generic|unknown|all|track|activity|workout)$/i;
const OTHER_SPORT_IN_TITLE =
  /\b(ride|cycling|biking|bike|walk|walking|hike|hiking|swim|swimming|ski|skiing)\b/i;

/** 3:00 a kilometre. A file that names no sport and is mostly faster than this is a ride. */
const FASTEST_UNNAMED_M_PER_SEC = 5.55;
const SHORTEST_RUN_M = 10;
/** Watches that save memory write a point every few seconds. A longer gap may be a pause. */
const SHORTEST_HIDDEN_PAUSE_MS = 8_000;
const PLAUSIBLE_MS = { from: Date.UTC(1990, 0), to: Date.UTC(2100, 0) };

function medianSpeed(fixes: Fix[]): number {
  const speeds = fixes.flatMap((fix, index) => {
    const earlier = fixes[index - 1];
    return earlier && fix.t > earlier.t ? [speedBetween(earlier, fix)] : [];
  });
  return Float64Array.from(speeds).sort()[speeds.length >> 1] ?? 0;
}

function assertRun({ isPlanned, sport = '', title = '', fixes, distanceM, timerSec }: Activity): void {
  if (isPlanned) throw new UnusableFile('A planned route, not a recorded run.');
  if (RUNNING.test(sport)) return;
  if (!UNNAMED_SPORT.test(sport)) {
    throw new UnusableFile(`Not a run: ${sport.slice(0, 40).replaceAll('_', ' ').toLowerCase()}.`);
  }
  if (/\b(run|running|jog)\b/i.test(title)) return;
  const named = OTHER_SPORT_IN_TITLE.exec(title)?.[0];
  if (named) throw new UnusableFile(`Not a run: its title says "${named.toLowerCase()}".`);
  if ((distanceM && timerSec ? distanceM / timerSec : medianSpeed(fixes)) > FASTEST_UNNAMED_M_PER_SEC) {
    throw new UnusableFile('Not a run: it names no sport and is as fast as a ride.');
  }
}

/** Where the timer ran for less than the marked pauses allow, the longest gaps between fixes were pauses too. */
function withHiddenPauses({ fixes, pauses, timerSec }: Activity, startMs: number, endMs: number): Pause[] {
  const marked = tidyPauses(pauses, startMs, endMs);
  let unexplainedMs = timerSec ? (movingSecAt(endMs, startMs, marked) - timerSec) * 1_000 : 0;
  const gaps: Pause[] = [];
  let passed = 0;
  fixes.forEach(({ t: to }, index) => {
    const from = fixes[index - 1]?.t ?? to;
    while ((marked[passed]?.to ?? Infinity) <= from) passed++;
    if (to - from >= SHORTEST_HIDDEN_PAUSE_MS && (marked[passed]?.from ?? Infinity) >= to)
      gaps.push({ from, to });
  });
  const hidden = gaps
    .sort((a, b) => b.to - b.from - (a.to - a.from))
    .filter(({ from, to }) => {
      const fits =
        unexplainedMs >= SHORTEST_HIDDEN_PAUSE_MS && to - from <= unexplainedMs + SHORTEST_HIDDEN_PAUSE_MS;
      if (fits) unexplainedMs -= to - from;
      return fits;
    });
  return tidyPauses([...marked, ...hidden], startMs, endMs);
}

const withoutRoute = runContentSchema.omit({ route: true });

/** The activity as a measured run. It throws the reason when it is not one. */
function toRun(activity: Activity, timeZone: string): EditedRun {
  assertRun(activity);
  const { startMs = NaN, endMs = NaN, utcOffsetMin, fixes, timerSec } = activity;
  if (Number.isNaN(startMs)) throw new UnusableFile('Nothing was recorded in it.');
  if (!(startMs >= PLAUSIBLE_MS.from && endMs <= PLAUSIBLE_MS.to)) {
    throw new UnusableFile('Its dates are not those of a real run.');
  }
  if (fixes.length > MAX_ROUTE_FIXES) {
    throw new UnusableFile(`It has more than ${MAX_ROUTE_FIXES.toLocaleString('en-US')} points.`);
  }
  const clock =
    utcOffsetMin === undefined
      ? new TZDate(startMs, timeZone)
      : new TZDate(startMs + utcOffsetMin * 60_000, 'UTC');
  const content = withoutRoute.safeParse({
    date: format(clock, 'yyyy-MM-dd'),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    source: 'import',
    title: fitText(activity.title, TEXT_LIMITS.title),
    notes: fitText(activity.notes, TEXT_LIMITS.notes),
    pauses: withHiddenPauses(activity, startMs, endMs),
    distanceM: activity.distanceM || undefined,
    movingSec: timerSec ? Math.round(timerSec) : undefined,
  });
  if (!content.success) throw new UnusableFile('Its distance, time or pauses are not those of a real run.');
  const run = applyRunEdit({ ...content.data, route: fixes });
  if (run.summary.distanceM < SHORTEST_RUN_M || run.summary.movingSec === 0) {
    throw new UnusableFile('Too short to be a run: it has no distance or no time.');
  }
  if (!withoutRoute.safeParse(run.summary).success) throw new UnusableFile('It is too long to be one run.');
  return run;
}

export function findRuns(name: string, activities: Activity[], timeZone: string): FileFindings {
  if (activities.length === 0) throw new UnusableFile('Nothing was recorded in it.');
  const found: FileFindings = { workouts: [], runs: [], skipped: [] };
  for (const activity of activities) {
    try {
      found.runs.push({ ...toRun(activity, timeZone), isStated: Boolean(activity.distanceM) });
    } catch (error) {
      if (!(error instanceof UnusableFile)) throw error;
      found.skipped.push({ name, reason: error.message });
    }
  }
  return found;
}
