import { gzipSync } from 'node:zlib';
import { runContentSchema, runSummarySchema } from '@athlete/core/api/runs';
import { workoutContentSchema } from '@athlete/core/api/workouts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fitOf,
  FITNOTES_CSV,
  gpxOf,
  HEVY_CSV,
  STRAVA_HEADER,
  STRONG_CSV,
  tcxOf,
  zipOf,
} from '../../../test/historyFiles';
import { importFile } from '../../../test/importFile';
import { aRun, aWorkout, START_MS, steadyRoute } from '../../../test/training';
import { EXPORT_FORMAT } from '../exportFormat';

/** `FUZZ_RUNS=5000 FUZZ_SEED=7` makes a longer or different run. */
const settings = {
  numRuns: Number(process.env.FUZZ_RUNS ?? 100),
  seed: Number(process.env.FUZZ_SEED ?? 1),
  endOnFailure: true,
};

const route = steadyRoute(8);
const session = { sport: 'running', startMs: START_MS, elapsedSec: 8, timerSec: 8, distanceM: 27 } as const;
const same = (bytes: Buffer) => bytes;

const SAMPLES: [name: string, content: Buffer | string, wrap: (bytes: Buffer) => Buffer | Promise<Buffer>][] =
  [
    ['GPX', gpxOf([route.slice(0, 3), route.slice(3)], '<name>Loop</name>'), same],
    ['TCX', tcxOf(route, session), same],
    ['FIT', fitOf(route, [session], { pauses: [{ from: START_MS + 2_000, to: START_MS + 3_000 }] }), same],
    ['Strong', STRONG_CSV, same],
    ['Hevy', HEVY_CSV, same],
    ['FitNotes', FITNOTES_CSV, same],
    ['gzip', gzipSync(STRONG_CSV), same],
    ['zip', await zipOf({ 'a.csv': HEVY_CSV, 'b.gpx': gpxOf([route]) }), same],
    [
      'Strava index',
      `${STRAVA_HEADER}\n3,"Jun 17, 2026, 6:30:00 PM",Gym,Run,,1800,5.0,,1800.0,1800.0,5000.0`,
      (bytes) => zipOf({ 'activities.csv': bytes }),
    ],
    [
      'export',
      JSON.stringify({
        ...EXPORT_FORMAT,
        workouts: [aWorkout()],
        runs: [{ id: 'a', ...aRun({ distanceM: 27, movingSec: 8, route }) }],
      }),
      same,
    ],
  ];

const insertion = fc.oneof(
  fc.uint8Array({ maxLength: 4 }).map((bytes) => Buffer.from(bytes)),
  fc
    .constantFrom(
      '',
      '0',
      '9',
      '-',
      '.',
      ',',
      '"',
      '\n',
      '\0',
      '<',
      '&#0;',
      '1e999',
      '1e30',
      '9'.repeat(20),
      'NaN',
      '😀',
    )
    .map((text) => Buffer.from(text)),
);
const damage = fc.array(
  fc.record({
    at: fc.noBias(fc.nat(100_000)),
    replacing: fc.constantFrom<number | 'as many'>(0, 1, 4, 'as many', 10_000),
    insertion,
  }),
  {
    minLength: 1,
    maxLength: 4,
  },
);

test.each(SAMPLES)(
  'a damaged %s file gives valid entries or a clear refusal',
  { timeout: settings.numRuns * 300 },
  async (_, content, wrap) => {
    await fc.assert(
      fc.asyncProperty(damage, async (edits) => {
        let bytes = Buffer.from(content);
        for (const { at, replacing, insertion } of edits) {
          const from = at % (bytes.length + 1);
          const to = from + (replacing === 'as many' ? insertion.length : replacing);
          bytes = Buffer.concat([bytes.subarray(0, from), insertion, bytes.subarray(to)]);
        }
        const { workouts, runs, refusal } = await importFile(await wrap(bytes));
        if (refusal) expect(refusal).toMatch(/^(unusable|tooLarge): \S+ /);
        for (const workout of workouts) workoutContentSchema.parse(workout);
        for (const run of runs)
          runSummarySchema.omit({ id: true, rev: true }).and(runContentSchema).parse(run);
      }),
      settings,
    );
  },
);
