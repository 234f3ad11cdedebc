import { readClock } from '@athlete/core/typedNumbers';
import { describe, expect, it } from 'vitest';
import { raceSeconds, trainingPace, vdotOf, vdotOfEasyPace } from './vdot';

const DISTANCES_M = [5_000, 10_000, 21_097.5, 42_195];

describe('VDOT', () => {
  it.each([
    [40, ['24:08', '50:03', '1:50:59', '3:49:45']],
    [50, ['19:57', '41:21', '1:31:35', '3:10:49']],
    [60, ['17:03', '35:22', '1:18:09', '2:43:25']],
  ])("matches Daniels' table at %i to 0.3%%", (vdot, times) => {
    times.forEach((time, index) => {
      const seconds = readClock(time, 'minutes').value!;
      expect(Math.abs(raceSeconds(vdot, DISTANCES_M[index]!) / seconds - 1)).toBeLessThan(0.003);
      expect(Math.abs(vdotOf(DISTANCES_M[index]!, seconds) / vdot - 1)).toBeLessThan(0.003);
    });
  });

  it('puts threshold pace between 10 km and half marathon pace, and intervals near 5 km pace', () => {
    const racePace = (distanceM: number) => (raceSeconds(50, distanceM) * 1_000) / distanceM;
    expect(trainingPace(50, 'threshold')).toBeGreaterThan(racePace(10_000));
    expect(trainingPace(50, 'threshold')).toBeLessThan(racePace(21_097.5));
    expect(Math.abs(trainingPace(50, 'interval') - racePace(5_000))).toBeLessThan(6);
  });

  it('reads an easy pace back into the VDOT that gives it', () => {
    expect(trainingPace(vdotOfEasyPace(360), 'briskEasy')).toBeCloseTo(360);
  });
});
