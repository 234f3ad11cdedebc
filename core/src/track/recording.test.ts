import fc from 'fast-check';
import { expect, it } from 'vitest';
import { START_MS, fixAt, leg, runAlong } from '../../test/traces';
import { commentarySince } from './commentary';
import { timelineOf, trackOf } from './measureRun';
import { Recording, clockSeconds, clockStartingAt } from './recording';

const at = (second: number) => START_MS + second * 1_000;

it('keeps late fixes from before a pause, and none from inside it', () => {
  const recording = new Recording(clockStartingAt(START_MS));
  recording.halt('paused', at(30));
  recording.resume(at(60));
  recording.halt('finished', at(90));
  for (const fix of leg({ metres: 400, seconds: 120 })) recording.take(fix, false);
  expect(recording.fixes).toHaveLength(62);
  expect(recording.track().at(-1)).toMatchObject({ distanceM: expect.closeTo(200), movingSec: 60 });
  expect(clockSeconds(recording.clock, at(500))).toBe(60);
});

it('pauses by itself at a red light and loses no distance moving off', () => {
  const recording = new Recording(clockStartingAt(START_MS));
  const waiting = Array.from({ length: 59 }, (_, s) => fixAt(151 + s, [s === 30 ? 40 : Math.sin(s), 500]));
  for (const fix of [...leg({ metres: 500, seconds: 150 }), ...waiting]) recording.take(fix, true);
  expect(recording.clock.state).toBe('autoPaused');
  for (const fix of leg({ metres: 500, seconds: 150, fromM: 500, fromSec: 210 })) recording.take(fix, true);
  expect(recording.clock.pauses).toHaveLength(1);
  expect(clockSeconds(recording.clock, at(360))).toBe(305);
  expect(Math.abs(recording.track().at(-1)!.distanceM - 1_000)).toBeLessThan(3);
});

it('does not pause a slow walk', () => {
  const recording = new Recording(clockStartingAt(START_MS));
  for (const fix of leg({ metres: 240, seconds: 300 })) recording.take(fix, true);
  expect(recording.clock).toMatchObject({ state: 'running', pauses: [] });
});

it('shows live what the saved run measures, through any pauses and restarts', () => {
  const second = fc.record({
    metres: fc.constantFrom(0.1, 3, 3, 4),
    repeat: fc.integer({ min: 1, max: 12 }),
    action: fc.constantFrom('none', 'none', 'none', 'pause', 'resume', 'restart'),
  });
  fc.assert(
    fc.property(fc.array(second, { maxLength: 60, size: 'max' }), fc.boolean(), (script, autoPause) => {
      let recording = new Recording(clockStartingAt(START_MS));
      let [now, north] = [0, 0];
      for (const { metres, repeat, action } of script) {
        for (let count = 0; count < repeat; count++)
          recording.take(fixAt(++now, [0, (north += metres)]), autoPause);
        if (action === 'pause') recording.halt('paused', at(now + 0.5));
        if (action === 'resume') recording.resume(at(now + 0.5));
        if (action === 'restart') recording = new Recording(recording.clock, recording.fixes);
      }
      const saved = { ...runAlong([fixAt(now + 1, [0, 0])], recording.clock.pauses), route: recording.fixes };
      expect(recording.track()).toEqual(trackOf(saved));
    }),
    { seed: 11, numRuns: 200 },
  );
});

it('speaks each split once, with the standing in a race', () => {
  const mine = (metres: number) => trackOf(runAlong(leg({ metres, seconds: metres * 0.29 })));
  const rival = timelineOf([], { distanceM: 2_000, movingSec: 600 });
  expect(commentarySince(990, mine(1_000), { unit: 'km', rival })).toBe(
    '1 kilometre. Last kilometre, 4 minutes 50 seconds. You are 10 seconds ahead.',
  );
  expect(commentarySince(1_000, mine(1_100), { unit: 'km', rival })).toBe('');
  expect(commentarySince(1_900, mine(2_100), { unit: 'mi', rival, targetM: 2_000 })).toBe(
    'Race over. You finished 20 seconds ahead. Target distance reached.',
  );
});
