import { expect, it } from 'vitest';
import { leg, runAlong } from '../../test/traces';
import { metresBetween } from './geo';
import { trackOf } from './measureRun';
import { hideEnds, routeLines } from './routeLines';

it('hides every point within 200 m of either end, also when the run passes home halfway', () => {
  const outAndBack = (metres: number) => [0, 500 - Math.abs((metres % 1_000) - 500)] as [number, number];
  const track = trackOf(runAlong(leg({ metres: 2_000, seconds: 600, course: outAndBack })));
  const lines = routeLines(hideEnds(track), 1_000);
  const nearest = Math.min(
    ...lines.flatMap((line) => line.positions).map((at) => metresBetween(at, track[0]!)),
  );
  expect(lines).toHaveLength(2);
  expect(nearest).toBeGreaterThan(200);
  expect(nearest).toBeLessThan(215);
});

it('thins a long route and keeps its ends', () => {
  const track = trackOf(runAlong(leg({ metres: 20_000, seconds: 6_000 })));
  const [line] = routeLines(track, 100);
  expect(line!.positions.length).toBeLessThanOrEqual(102);
  expect([line!.positions[0]!.lat, line!.positions.at(-1)!.lat]).toEqual([track[0]!.lat, track.at(-1)!.lat]);
});
