// Usage: checkImports FOLDER... Reads every file that a folder's expected.json lists, and compares.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { weightIn, type MassUnit } from '@athlete/core/units';
import { importFile, type Imported } from '../test/importFile';

interface ExpectedSets {
  weightUnit: MassUnit;
  unitStated: boolean;
  workouts: number;
  sets: number;
  exercises: number;
  setsWithoutReps: number;
  rowKinds: { warmup?: number; W?: number };
  first: string;
  last: string;
  heaviest: { exercise: string; weight: number; reps: number };
}

interface ExpectedRun {
  kind: 'run' | 'multisport' | 'not a run' | 'planned route' | 'unknown';
  deviceDistanceM: number | null;
  deviceTimerSec: number | null;
  haversineM: number | null;
  segmentTimeSec: number | null;
  sessionList?: { sport: string; distanceM: number; timerSec: number }[];
}

interface Check {
  what: string;
  found: unknown;
  isRight: boolean;
}

const STATED_TOLERANCE = 0.005;
/** Against the unfiltered sum of steps, which noise lengthens. */
const MEASURED_TOLERANCE = 0.06;
const SKIP_REASONS = { 'not a run': /^Not a run/, 'planned route': /planned route/, unknown: /./ };

const equal = (what: string, found: unknown, expected: unknown): Check => ({
  what,
  found,
  isRight: found === expected,
});

function near(what: string, found: number, expected: number, tolerance: number): Check {
  const error = found / expected - 1;
  return {
    what,
    found: `${Math.round(found)} (${(error * 100).toFixed(2)}%)`,
    isRight: Math.abs(error) <= tolerance,
  };
}

function checkSets({ workouts }: Imported, expected: ExpectedSets): Check[] {
  const sets = workouts.flatMap(({ exercises }) =>
    exercises.flatMap(({ name, sets }) => sets.map((set) => ({ name, ...set }))),
  );
  const starts = workouts.map(({ startedAt, date }) => startedAt?.slice(0, 19) ?? date).sort();
  const { exercise, weight, reps } = expected.heaviest;
  const [top] = sets
    .filter(({ name }) => name === exercise)
    .sort((a, b) => (b.weightKg ?? 0) - (a.weightKg ?? 0) || (b.reps ?? 0) - (a.reps ?? 0));
  return [
    equal('workouts', workouts.length, expected.workouts),
    equal('sets', sets.length, expected.sets),
    equal('exercises', new Set(sets.map(({ name }) => name)).size, expected.exercises),
    equal(
      'warm-ups',
      sets.filter(({ warmup }) => warmup).length,
      expected.rowKinds.warmup ?? expected.rowKinds.W ?? 0,
    ),
    equal('without reps', sets.filter((set) => !set.reps).length, expected.setsWithoutReps),
    equal('dates', `${starts[0]} ${starts.at(-1)}`, `${expected.first} ${expected.last}`),
    equal(
      'heaviest',
      `${weightIn(top?.weightKg ?? 0, expected.weightUnit)}x${top?.reps}`,
      `${weight}x${reps}`,
    ),
  ];
}

function checkRun({ runs, report, refusal }: Imported, expected: ExpectedRun): Check[] {
  if (expected.kind !== 'run' && expected.kind !== 'multisport') {
    const reason = refusal ?? report?.skipped[0]?.reason ?? '';
    return [
      {
        what: 'skipped',
        found: reason,
        isRight: runs.length === 0 && SKIP_REASONS[expected.kind].test(reason),
      },
    ];
  }
  const leg = expected.sessionList?.find(({ sport }) => sport === 'running');
  const statedM = leg?.distanceM ?? expected.deviceDistanceM;
  const seconds = leg?.timerSec ?? expected.deviceTimerSec ?? expected.segmentTimeSec ?? NaN;
  const { distanceM = 0, movingSec = 0 } = runs[0] ?? {};
  return [
    equal('runs', refusal ?? runs.length, 1),
    statedM
      ? near('metres', distanceM, statedM, STATED_TOLERANCE)
      : near('measured metres', distanceM, expected.haversineM ?? NaN, MEASURED_TOLERANCE),
    near('seconds', movingSec, seconds, STATED_TOLERANCE),
  ];
}

const folders = process.argv.slice(2);
if (folders.length === 0) throw new Error('Name one or more folders that hold an expected.json.');
const verdicts: boolean[] = [];
for (const folder of folders) {
  const { files } = JSON.parse(await readFile(path.join(folder, 'expected.json'), 'utf8')) as {
    files: Record<string, ExpectedSets | ExpectedRun>;
  };
  for (const [name, expected] of Object.entries(files)) {
    const weightUnit = 'sets' in expected && !expected.unitStated ? expected.weightUnit : undefined;
    const imported = await importFile(await readFile(path.join(folder, name)), { weightUnit }, name);
    const checks = 'sets' in expected ? checkSets(imported, expected) : checkRun(imported, expected);
    verdicts.push(checks.every(({ isRight }) => isRight));
    const details = checks.map(
      ({ what, found, isRight }) => `${isRight ? '' : 'WRONG '}${what} ${String(found)}`,
    );
    console.log(`${verdicts.at(-1) ? 'ok  ' : 'FAIL'} ${name}: ${details.join(', ')}`);
  }
}
console.log(`${verdicts.filter(Boolean).length} of ${verdicts.length} files are right.`);
process.exitCode = verdicts.every(Boolean) ? 0 : 1;
