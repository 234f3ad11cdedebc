import { expect, it } from 'vitest';
import { leg, runAlong } from '../../test/traces';
import { measureRun, timelineOf, trackOf } from './measureRun';
import { currentPace, paceProfile, splitsOf } from './pace';
import { effortTimeline, standingAt, standingNow } from './race';

// 1 km at 6:00, then 1.5 km at 4:00.
const run = runAlong([
  ...leg({ metres: 1_000, seconds: 360 }),
  ...leg({ metres: 1_500, seconds: 360, fromM: 1_000, fromSec: 360 }),
]);
const track = trackOf(run);
const measures = measureRun(run);
const timeline = timelineOf(track, measures);
const evenTrack = (metres: number, seconds: number) => trackOf(runAlong(leg({ metres, seconds })));

it('splits by kilometre or mile, with the rest at its own pace', () => {
  const figures = (unit: 'km' | 'mi') =>
    splitsOf(timeline, unit).map((split) => [split.distanceM, split.secPerKm].map(Math.round));
  expect(figures('km')).toEqual([
    [1_000, 360],
    [1_000, 240],
    [500, 240],
  ]);
  expect(figures('mi')).toEqual([
    [1_609, 315],
    [891, 240],
  ]);
  expect(splitsOf(evenTrack(5_000, 1_500), 'km')).toHaveLength(5);
});

it('gives the pace of the last 20 s, and none at the start or without fixes', () => {
  expect(currentPace(track, 720)).toBeCloseTo(240);
  expect(currentPace(track, 745)).toBeNull();
  expect(currentPace(evenTrack(40, 12), 12)).toBeNull();
});

it('profiles the pace along the run', () => {
  const profile = paceProfile(timeline);
  expect([profile[0]!.secPerKm, profile.at(-1)!.secPerKm].map(Math.round)).toEqual([360, 240]);
});

it('puts 4:50 /km 10 s ahead of 5:00 /km at 1 km', () => {
  const rival = timelineOf([], { distanceM: 5_000, movingSec: 1_500 });
  expect(standingNow(rival, evenTrack(1_000, 290), 290)).toEqual({
    secondsAhead: expect.closeTo(10),
    isOver: false,
  });
});

it('races the rival as it was paced, loses time while standing, and fixes the margin at its finish', () => {
  expect(standingAt(timeline, evenTrack(3_000, 900), 500).secondsAhead).toBeCloseTo(30);
  expect(standingNow(timeline, evenTrack(500, 150), 200).secondsAhead).toBeCloseTo(-10);
  expect(standingNow(timeline, evenTrack(3_000, 900), 900)).toEqual({
    secondsAhead: expect.closeTo(-30),
    isOver: true,
  });
});

it('races a best effort from where it began', () => {
  const rival = effortTimeline(track, measures.distanceM, measures.bestEfforts[0]!);
  expect(rival.at(-1)).toEqual({ distanceM: 1_000, movingSec: 240 });
  expect(standingAt(rival, evenTrack(1_000, 300), 500).secondsAhead).toBeCloseTo(-30, 0);
  expect(effortTimeline([], 5_000, { name: '5k', seconds: 1_500 })).toHaveLength(2);
});
