import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  START_MS,
  dueEast,
  fixAt,
  laps,
  leg,
  pauseBetween,
  runAlong,
  seededNoise,
  staircase,
  type Course,
} from '../../test/traces';
import type { Fix } from '../api/runs';
import { describeDistance, describePace } from '../units';
import { measureRun, trackOf } from './measureRun';
import { routeLines } from './routeLines';
import { TrackMeter } from './trackMeter';

const metresOf = (route: Fix[]) => measureRun(runAlong(route)).distanceM;
const errorOf = (route: Fix[], trueM: number) => Math.abs(metresOf(route) / trueM - 1);
const oneKm = () => leg({ metres: 1_000, seconds: 300 });

describe('distance and time', () => {
  it('reads a clean 5,000 m in 1,500 s in both units', () => {
    const { distanceM, movingSec, avgPaceSecPerKm } = measureRun(
      runAlong(leg({ metres: 5_000, seconds: 1_500 })),
    );
    expect(movingSec).toBe(1_500);
    expect([describeDistance(distanceM, 'km'), describePace(avgPaceSecPerKm, 'km')]).toEqual([
      '5.00 km',
      '5:00 /km',
    ]);
    expect([describeDistance(distanceM, 'mi'), describePace(avgPaceSecPerKm, 'mi')]).toEqual([
      '3.11 mi',
      '8:03 /mi',
    ]);
  });

  it('adds no time, distance or line for a pause in which the runner moves 700 m', () => {
    const run = runAlong(
      [
        ...oneKm(),
        ...leg({ metres: 700, seconds: 420, fromM: 1_000, fromSec: 300 }),
        ...leg({ metres: 1_000, seconds: 300, fromM: 1_700, fromSec: 720 }),
      ],
      [pauseBetween(300, 720)],
    );
    expect(measureRun(run)).toMatchObject({ distanceM: expect.closeTo(2_000, 1), movingSec: 600 });
    expect(routeLines(trackOf(run), 1_000).map((line) => line.dashed)).toEqual([false, false]);
  });

  it('counts overlapping, unordered and outlying pauses once', () => {
    const pauses = [
      pauseBetween(150, 200),
      pauseBetween(100, 160),
      pauseBetween(290, 900),
      pauseBetween(50, 40),
    ];
    expect(measureRun(runAlong(oneKm(), pauses)).movingSec).toBe(190);
  });

  it.each([
    ['a first fix 2 km away', 0, () => fixAt(0, [2_000, 0])],
    ['a spike of 500 m', 150, () => fixAt(150, [500, 500])],
    ['a spike too small for the speed rule', 150, () => fixAt(150, [10, 500])],
    ['a spike as the second fix', 1, () => fixAt(1, [300, 0])],
    ['a spike as the last fix', 300, () => fixAt(300, [300, 1_000])],
    ['(0, 0)', 150, (fix: Fix) => ({ ...fix, lat: 0, lng: 0 })],
    ['a fix worse than 30 m', 150, () => ({ ...fixAt(150, [8, 500]), acc: 31 })],
    ['a negative accuracy', 150, () => ({ ...fixAt(150, [8, 500]), acc: -1 })],
    ['a fix stamped before Start', 0, () => fixAt(-60, [0, -200])],
    ['a fix stamped after Finish', 150, () => fixAt(9_000, [0, 5_000])],
  ])('adds nothing for %s', (_, index, spoil) => {
    const route = oneKm().map((fix, at) => (at === index ? spoil(fix) : fix));
    expect(metresOf(route)).toBeGreaterThan(996);
    expect(metresOf(route)).toBeLessThan(1_000.1);
  });

  it('adds nothing for a stale first fix that is old enough to pass the speed rule', () => {
    const route = [fixAt(0, [2_000, 0]), ...leg({ metres: 1_000, seconds: 300, fromSec: 200 })];
    expect(metresOf(route)).toBeCloseTo(1_000, 1);
  });

  it('adds no jump when the receiver begins with half a minute in the wrong place', () => {
    const wrong = Array.from({ length: 30 }, (_, second) => fixAt(second, [2_000, 0]));
    expect(metresOf([...wrong, ...leg({ metres: 1_000, seconds: 300, fromSec: 30 })])).toBeCloseTo(1_000, 1);
  });

  it('bridges two minutes in a tunnel with a dashed line while the clock runs on', () => {
    const run = runAlong(
      leg({ metres: 2_000, seconds: 600 }).filter((_, second) => second <= 200 || second >= 320),
    );
    expect(measureRun(run)).toMatchObject({ distanceM: expect.closeTo(2_000, 1), movingSec: 600 });
    expect(routeLines(trackOf(run), 1_000).map((line) => line.dashed)).toEqual([false, true, false]);
  });

  it.each([1, 2, 3, 4, 5])('adds under 20 m for five minutes of wandering within 4 m (seed %i)', (seed) => {
    const noise = seededNoise(seed * 7_919);
    const jumping = (second: number) => {
      const [angle, radius] = [noise() * Math.PI, 4 * Math.sqrt(Math.abs(noise()))];
      return fixAt(second, [radius * Math.cos(angle), 1_000 + radius * Math.sin(angle)]);
    };
    const drifting = (second: number) =>
      fixAt(second, [2.8 * Math.sin(second / seed), 1_000 + 2.8 * Math.sin(second / 7)]);
    for (const wander of [jumping, drifting]) {
      const standing = Array.from({ length: 299 }, (_, second) => wander(301 + second));
      const onward = leg({ metres: 1_000, seconds: 300, fromM: 1_000, fromSec: 600 });
      expect(metresOf(standing)).toBeLessThan(20);
      expect(Math.abs(metresOf([...oneKm(), ...standing, ...onward]) - 2_000)).toBeLessThan(20);
    }
  });

  it.each([150, 180, 240, 290, 300, 360, 420, 700])('keeps bends and corners at %i s/km', (secPerKm) => {
    const along = (course: Course) => leg({ metres: 4_000, seconds: 4 * secPerKm, course });
    expect(errorOf(along(laps), 4_000)).toBeLessThan(0.005);
    expect(errorOf(along(staircase), 4_000)).toBeLessThan(0.02);
    expect(
      errorOf(
        along((m) => [0, Math.abs((m % 400) - 200)]),
        4_000,
      ),
    ).toBeLessThan(0.02);
  });

  it('measures across the date line and draws the short way', () => {
    const route = leg({ metres: 5_000, seconds: 1_500, course: dueEast, home: { lat: -16.8, lng: 179.98 } });
    expect(route.at(-1)!.lng).toBeLessThan(0);
    expect(metresOf(route)).toBeCloseTo(5_000, 1);
    expect(routeLines(trackOf(runAlong(route)), 100)[0]!.positions.at(-1)!.lng).toBeCloseTo(180.027, 3);
  });

  it('measures 48 hours at one fix a second', () => {
    const measures = measureRun(runAlong(leg({ metres: 345_600, seconds: 172_800 })));
    expect(measures).toMatchObject({ distanceM: expect.closeTo(345_600, 0), movingSec: 172_800 });
    expect(measures.bestEfforts.at(-1)).toEqual({ name: 'marathon', seconds: 21_097.5 });
  });

  it.each([5, 30, 300, 1_500])('measures a fix every %i s without taking it for lost signal', (every) => {
    const route = leg({ metres: 5_000, seconds: 1_500 }).filter((_, second) => second % every === 0);
    const { distanceM, bestEfforts } = measureRun(runAlong(route.map((fix) => ({ ...fix, acc: null }))));
    expect(distanceM).toBeCloseTo(5_000, 1);
    expect(bestEfforts).toContainEqual({ name: '5k', seconds: 1_500 });
  });

  it('keeps real changes of pace when a watch writes a point only every few seconds', () => {
    const route = Array.from({ length: 301 }, (_, index) =>
      fixAt(index * 5, [0, index * 12 + (index % 3) * 3]),
    );
    expect(metresOf(route)).toBeCloseTo(3_600, 0);
  });

  it('holds within 3% under scatter, uneven timestamps, repeated positions and surges', () => {
    const noise = seededNoise(42);
    const seconds = Array.from({ length: 1_501 }, (_, second) => second);
    const scattered = seconds.map((s) => fixAt(s, [4 * noise(), s / 0.3 + 4 * noise()]));
    const uneven = seconds.map((s) => fixAt(s + 1 + 0.3 * noise(), [0, s / 0.3]));
    const repeated = seconds.map((s) => fixAt(s, [0, (s - (s % 5)) / 0.3]));
    const surging = seconds.map((s) => fixAt(s, [0, s / 0.3 + 12 * Math.sin((s * Math.PI) / 15)]));
    for (const route of [scattered, uneven, repeated, surging])
      expect(errorOf(route, 5_000)).toBeLessThan(0.03);
  });
});

describe('best efforts', () => {
  it('finds the fastest kilometre wherever it lies', () => {
    const route = [
      ...leg({ metres: 1_500, seconds: 540 }),
      ...leg({ metres: 1_000, seconds: 240, fromM: 1_500, fromSec: 540 }),
      ...leg({ metres: 500, seconds: 180, fromM: 2_500, fromSec: 780 }),
    ];
    const [km, mile, ...longer] = measureRun(runAlong(route)).bestEfforts;
    expect(Math.abs(km!.seconds - 240)).toBeLessThan(1);
    expect(Math.abs(mile!.seconds - (240 + 609.34 * 0.36))).toBeLessThan(1);
    expect(longer).toEqual([]);
  });

  it('sets no record over lost signal', () => {
    const run = runAlong([...oneKm(), ...leg({ metres: 1_000, seconds: 300, fromM: 2_200, fromSec: 420 })]);
    expect(measureRun(run).distanceM).toBeCloseTo(3_200, 1);
    expect(measureRun(run).bestEfforts[0]).toEqual({ name: '1k', seconds: 300 });
  });

  it("keeps a watch's own totals and measures efforts against them", () => {
    const measures = measureRun({
      ...runAlong(leg({ metres: 4_900, seconds: 1_500 })),
      distanceM: 5_000,
      movingSec: 1_500,
    });
    expect(measures).toMatchObject({ distanceM: 5_000, avgPaceSecPerKm: 300 });
    expect(measures.bestEfforts).toContainEqual({ name: '5k', seconds: 1_500 });
  });

  it('counts a typed run only as the standard distance that it matches', () => {
    const typed = (distanceM: number) =>
      measureRun({ ...runAlong(oneKm()), route: undefined, distanceM, movingSec: 1_500 });
    expect(typed(5_000).bestEfforts).toEqual([{ name: '5k', seconds: 1_500 }]);
    expect(typed(6_000).bestEfforts).toEqual([]);
    expect(typed(49).avgPaceSecPerKm).toBeNull();
  });

  it.each([
    ['3.1 mi', 4_989, '5k', 1_499, 1_499],
    ['21.1 km', 21_100, 'half', 6_300, 6_300],
    ['26.2 mi', 42_165, 'marathon', 14_395, 14_395],
    ['42.2 km', 42_200, 'marathon', 14_400, 14_400],
    ['4.96 km', 4_960, '5k', 1_488, 1_500],
  ])(
    'gives a race typed as %s the time that the athlete would',
    (_typed, distanceM, name, movingSec, seconds) => {
      const run = { ...runAlong(oneKm()), route: undefined, distanceM, movingSec };
      expect(measureRun(run).bestEfforts).toEqual([{ name, seconds }]);
    },
  );

  it('gives a run that reads 5.00 km a 5 km no slower than itself', () => {
    const { bestEfforts } = measureRun(runAlong(leg({ metres: 4_996, seconds: 1_530 })));
    expect(bestEfforts.at(-1)).toEqual({ name: '5k', seconds: 1_530 });
  });
});

describe('any fixes', () => {
  const step = fc.record({
    seconds: fc.constantFrom(1, 1, 1, 1, 1, 0, -3, 5, 90),
    east: fc.integer({ min: -4, max: 4 }),
    north: fc.integer({ min: -1, max: 6 }),
    stray: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 15, 900),
    acc: fc.constantFrom(4, 5, 5, 12, 45, -1, null),
    endsBatch: fc.boolean(),
  });

  it('give one track however they are batched, with totals that never fall', () => {
    const steps = fc.array(step, { minLength: 1, maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(steps, fc.nat(600), fc.integer({ min: 1, max: 90 }), (walk, pauseSec, pausedSec) => {
        const pause = pauseBetween(pauseSec, pauseSec + pausedSec);
        const meter = new TrackMeter(START_MS);
        let [second, east, north, clock] = [0, 0, 0, 0];
        const route = walk.map((next) => {
          [second, east, north] = [second + next.seconds, east + next.east, north + next.north];
          const fix = { ...fixAt(second, [east + next.stray, north]), acc: next.acc };
          clock = Math.max(clock, fix.t);
          // The recorder learns of a pause when it begins, and of its end only when that comes.
          meter.add(fix, clock < pause.from ? [] : [clock < pause.to ? { ...pause, to: Infinity } : pause]);
          if (next.endsBatch) meter.track();
          return fix;
        });
        const track = trackOf({ ...runAlong(route, [pause]), endedAt: '2026-03-12T00:00:00Z' });
        expect(meter.track()).toEqual(track);
        track.slice(1).forEach((point, index) => {
          const { distanceM, movingSec } = track[index]!;
          expect(point.distanceM).toBeGreaterThanOrEqual(distanceM);
          expect(point.distanceM - distanceM).toBeLessThanOrEqual(12 * (point.movingSec - movingSec) + 1e-6);
        });
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
