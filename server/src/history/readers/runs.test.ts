import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { fitOf, gpxOf, STRAVA_HEADER, STRONG_CSV, tcxOf, zipOf } from '../../../test/historyFiles';
import { importFile } from '../../../test/importFile';
import { START_MS, steadyRoute } from '../../../test/training';

const route = steadyRoute(600);
const at = (seconds: number) => START_MS + seconds * 1_000;
/** The same route with a minute's stop halfway. */
const halves = [route.slice(0, 301), route.slice(300).map((fix) => ({ ...fix, t: fix.t + 60_000 }))];
const stop = { from: at(300), to: at(360) };
const session = {
  sport: 'running',
  startMs: START_MS,
  elapsedSec: 600,
  timerSec: 600,
  distanceM: 2_020,
} as const;

describe('pauses', () => {
  test.each([
    ['GPX segments', gpxOf(halves)],
    [
      'GPX tracks',
      gpxOf(halves).replace('</trkseg><trkseg>', '</trkseg></trk><trk><type>running</type><trkseg>'),
    ],
    ['a TCX timer time alone', tcxOf(halves.flat(), { distanceM: 2_000, timerSec: 600 })],
    [
      'FIT timer events, with points written while paused',
      fitOf(steadyRoute(660), [{ ...session, elapsedSec: 660 }], { pauses: [stop] }),
    ],
  ])('are read from %s', async (_, file) => {
    expect((await importFile(file)).runs).toMatchObject([{ movingSec: 600, pauses: [stop], hasRoute: true }]);
  });
});

test('a device’s own totals are kept, gzipped or not, and a file without any is measured', async () => {
  const stated = [{ distanceM: 2_020, movingSec: 600, source: 'import' }];
  expect((await importFile(gzipSync(fitOf(route, [session])))).runs).toMatchObject(stated);
  expect((await importFile(tcxOf(route, session).replace('running', 'Running'))).runs).toMatchObject(stated);
  expect((await importFile(gpxOf([route]))).runs[0]!.distanceM).toBeCloseTo(2_000, 0);
});

test('a treadmill run comes in without a route', async () => {
  const { runs } = await importFile(tcxOf(route, { ...session, indoors: true }));
  expect(runs).toMatchObject([{ distanceM: 2_020, movingSec: 600, hasRoute: false }]);
});

test('of a multisport file, the run is kept', async () => {
  const ride = { ...session, sport: 'cycling', startMs: at(-600) } as const;
  const { runs, report } = await importFile(
    fitOf([...steadyRoute(599, at(-600), 9), ...route], [ride, session]),
  );
  expect(runs).toMatchObject([{ startedAt: new Date(START_MS).toISOString(), distanceM: 2_020 }]);
  expect(report?.skipped).toEqual([{ name: 'file', reason: 'Not a run: cycling.' }]);
});

test('a FIT file that was cut short gives the part that it has', async () => {
  const whole = fitOf(route, [session]);
  const { runs } = await importFile(whole.subarray(0, whole.length / 2));
  expect(runs[0]!.movingSec).toBeGreaterThan(290);
  expect(runs[0]!.avgPaceSecPerKm).toBeCloseTo(300, 0);
});

test('a run is dated by its device’s clock where the file tells it, and otherwise by the time zone given', async () => {
  const dateOf = async (file: Buffer | string, timeZone: string) =>
    (await importFile(file, { timeZone })).runs[0]!.date;
  expect(await dateOf(gpxOf([route]), 'Pacific/Honolulu')).toBe('2026-06-14');
  expect(await dateOf(gpxOf([route]), 'Pacific/Auckland')).toBe('2026-06-15');
  expect(await dateOf(fitOf(route, [session], { utcOffsetHours: -10 }), 'Pacific/Auckland')).toBe(
    '2026-06-14',
  );
});

test.each([
  ['a Strava ride', gpxOf([route], '<type>1</type>'), 'Not a run: cycling.'],
  ['a walk by its title', gpxOf([route], '<name>Morning Walk</name>'), 'Not a run: its title says "walk".'],
  [
    'an unnamed ride',
    gpxOf([steadyRoute(600, START_MS, 7)], ''),
    'Not a run: it names no sport and is as fast as a ride.',
  ],
  [
    'a course with times',
    gpxOf([route]).replaceAll('trkpt', 'rtept'),
    'A planned route, not a recorded run.',
  ],
  [
    'a track without times',
    gpxOf([route]).replace(/<time>.*<\/time>/g, ''),
    'A planned route, not a recorded run.',
  ],
])('%s is skipped with its reason', async (_, file, reason) => {
  expect((await importFile(file)).report).toMatchObject({ runs: 0, skipped: [{ reason }] });
});

describe('an archive', () => {
  test('gives one run for two formats, with the device’s totals, and skips what it cannot read', async () => {
    const inner = await zipOf({ 'b.tcx': tcxOf(route, session), 'strong.csv': STRONG_CSV });
    const zip = await zipOf({
      'a.gpx': gpxOf([route]),
      'more.zip': inner,
      'cut.gpx': gpxOf([route]).slice(0, 500),
      '__MACOSX/._a.gpx': 'x',
      'photo.jpg': 'x',
    });
    const { runs, report } = await importFile(zip);
    expect(runs).toMatchObject([{ distanceM: 2_020 }]);
    expect(report).toMatchObject({
      workouts: 2,
      duplicates: 1,
      skipped: [{ name: 'cut.gpx' }, { name: 'photo.jpg' }],
    });
  });

  test('from Strava brings titles, sports, totals and runs entered by hand', async () => {
    const index = [
      STRAVA_HEADER,
      '1,"Jun 15, 2026, 7:00:00 AM",Canal loop,Run,Windy,600,2.01,activities/1.gpx.gz,600.0,590.0,2010.5',
      '2,"Jun 16, 2026, 7:00:00 AM",Slow spin,Ride,,600,2.0,activities/2.gpx,600.0,600.0,2000.0',
      '3,"Jun 17, 2026, 6:30:00 PM",Gym,Run,,1800,5.0,,1800.0,1800.0,5000.0',
    ].join('\n');
    const { runs, report } = await importFile(
      await zipOf({
        'export/activities.csv': index,
        'export/activities/1.gpx.gz': gzipSync(gpxOf([route], '')),
        'export/activities/2.gpx': gpxOf([steadyRoute(600, at(86_400))], ''),
      }),
    );
    expect(runs).toMatchObject([
      { title: 'Gym', startedAt: '2026-06-17T18:30:00.000Z', distanceM: 5_000, hasRoute: false },
      { title: 'Canal loop', notes: 'Windy', distanceM: 2_010.5, movingSec: 590, hasRoute: true },
    ]);
    expect(report?.skipped).toEqual([{ name: 'export/activities/2.gpx', reason: 'Not a run: ride.' }]);
  });
});

describe('limits', () => {
  test('a small file that unpacks past the limit is refused', async () => {
    const member = gzipSync(Buffer.alloc(1_000_000));
    const bomb = Buffer.concat(Array.from({ length: 500 }, () => member));
    expect((await importFile(await zipOf({ 'a.gpx.gz': bomb }))).refusal).toMatch(
      /^tooLarge: a.gpx.gz is over 100 MB/,
    );
  });

  test('deep nesting is refused', async () => {
    let zip = await zipOf({ 'a.gpx': gpxOf([route]) });
    for (let depth = 1; depth <= 3; depth++) zip = await zipOf({ 'inner.zip': zip });
    expect((await importFile(zip)).refusal).toBe('tooLarge: Zips can be nested at most 3 deep.');
    expect((await importFile(`<gpx>${'<a>'.repeat(10_000)}`)).refusal).toMatch(
      /^tooLarge: The XML is nested/,
    );
  });

  test('an entity that the file declares is never expanded', async () => {
    const file = '<!DOCTYPE gpx [<!ENTITY a "text">]><gpx><trk><name>&a;</name></trk></gpx>';
    expect((await importFile(file)).refusal).toMatch(/^unusable: .*undefined entity/);
  });
});
