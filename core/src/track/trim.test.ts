import { expect, it } from 'vitest';
import { START_MS, leg, pauseBetween, runAlong } from '../../test/traces';
import { measureRun } from './measureRun';
import { trimmerOf, vehicleStartMs } from './trim';

const onFoot = leg({ metres: 3_000, seconds: 900 });

it('finds where a run went on in a car, and cuts it there', () => {
  const run = runAlong([...onFoot, ...leg({ metres: 3_000, seconds: 300, fromM: 3_000, fromSec: 900 })]);
  const cutMs = vehicleStartMs(run.route)!;
  expect((cutMs - START_MS) / 1_000).toBeCloseTo(900, -1);
  const trimmed = trimmerOf({ ...run, ...measureRun(run) })(START_MS, cutMs);
  expect(measureRun(trimmed)).toMatchObject({ avgPaceSecPerKm: expect.closeTo(300) });
  expect(measureRun(trimmed).bestEfforts[0]).toEqual({ name: '1k', seconds: 300 });
  expect(vehicleStartMs(onFoot)).toBeUndefined();
});

it("trims the start, clips pauses and keeps a watch's scale", () => {
  const run = { ...runAlong(onFoot, [pauseBetween(270, 330)]), distanceM: 2_856, movingSec: 840 };
  expect(trimmerOf(run)(START_MS + 300_000, START_MS + 900_000)).toMatchObject({
    pauses: [pauseBetween(300, 330)],
    movingSec: 570,
    distanceM: expect.closeTo(1_900 * 1.02),
  });
});

it('keeps the distance that was typed for a run that the GPS mostly missed', () => {
  const run = { ...runAlong(onFoot), distanceM: 4_000, movingSec: 900 };
  expect(trimmerOf(run)(START_MS, START_MS + 900_000).distanceM).toBeCloseTo(4_000);
  expect(trimmerOf(run)(START_MS, START_MS + 810_000).distanceM).toBeCloseTo(3_600);
});
