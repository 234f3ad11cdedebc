import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { anyDate, anyHistory, runOn, workoutOn } from '../../test/entries';
import { PROGRESS_RANGES, progressSchema } from '../api/progress';
import { localDateOf, mondayOf } from '../calendar';
import { bandOf } from './bands';
import { currentStreak, longestStreak } from './streak';
import { summarizePeriod } from './periods';
import { joinPeriods, openingRange, rangeFilter, rangeStart, summarizeProgress } from './summary';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2027-01-05', '12'],
  ['2026-10-19', '12'],
  ['2026-10-18', '52'],
  ['2025-09-02', 'all'],
])('opens a history that ends on %s at the range %s', (date, range) => {
  expect(openingRange({ workouts: [workoutOn('2020-01-01')], runs: [runOn(date)] }, '2027-01-06')).toBe(
    range,
  );
});

describe('weeks', () => {
  it('gives week 53 of 2026 its own place, and empty weeks as zeros', () => {
    const bench = {
      name: 'Bench Press',
      sets: [
        { reps: 10, weightKg: 20, warmup: true },
        { reps: 10, weightKg: 60 },
      ],
    };
    const workouts = [workoutOn('2026-12-28', [bench]), workoutOn('2027-01-04')];
    const runs = [runOn('2026-12-20'), runOn('2027-01-03', 10_000, 3_000)];

    expect(summarizeProgress({ workouts, runs }, '4', '2027-01-06').weeks).toEqual([
      { start: '2026-12-14', workouts: 0, runs: 1, distanceM: 5_000, volumeKg: 0, activeSec: 1_500 },
      { start: '2026-12-21', workouts: 0, runs: 0, distanceM: 0, volumeKg: 0, activeSec: 0 },
      { start: '2026-12-28', workouts: 1, runs: 1, distanceM: 10_000, volumeKg: 600, activeSec: 5_700 },
      { start: '2027-01-04', workouts: 1, runs: 0, distanceM: 0, volumeKg: 0, activeSec: 2_700 },
    ]);
  });

  it('keeps a Sunday evening run in San Francisco in its week when seen from Auckland', () => {
    const startedAt = '2026-11-09T03:30:00Z';
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const run = runOn(localDateOf(new Date(startedAt)), 5_000, 1_500, { startedAt });
    vi.stubEnv('TZ', 'Pacific/Auckland');
    const today = localDateOf(new Date(startedAt));

    expect([run.date, today]).toEqual(['2026-11-08', '2026-11-09']);
    expect(summarizeProgress({ workouts: [], runs: [run] }, 'all', today)).toMatchObject({
      weeks: [
        { start: '2026-11-02', runs: 1 },
        { start: '2026-11-09', runs: 0 },
      ],
      streakWeeks: 1,
    });
  });

  it('shows one empty week for all time when nothing is logged', () => {
    const { weeks } = summarizeProgress({ workouts: [], runs: [] }, 'all', '2027-01-06');
    expect(weeks).toMatchObject([{ start: '2027-01-04', workouts: 0, runs: 0 }]);
  });

  it('does not stretch all time back to a mistyped year', () => {
    const workouts = [workoutOn('0202-03-01'), workoutOn('2027-01-01')];
    expect(summarizeProgress({ workouts, runs: [] }, 'all', '2027-01-06').weeks).toHaveLength(2);
  });

  it.each(['0000-01-01', '9999-12-31'])('takes %s for today', (today) => {
    const { weeks } = summarizeProgress({ workouts: [workoutOn(today)], runs: [] }, '4', today);
    expect(weeks.map((week) => week.workouts)).toEqual([0, 0, 0, 1]);
  });
});

describe('streak', () => {
  const dates = ['2026-12-14', '2026-12-27', '2027-01-01'];

  it('runs through week 53, and is not broken by the week in progress', () => {
    expect(currentStreak(dates, '2027-01-10')).toBe(3);
    expect(currentStreak([...dates, '2027-01-04'], '2027-01-10')).toBe(4);
  });

  it('ends after a whole empty week, and is repaired by filling that week in', () => {
    expect(currentStreak(dates, '2027-01-11')).toBe(0);
    expect(currentStreak([...dates, '2027-01-07'], '2027-01-11')).toBe(4);
  });

  it('ignores weeks to come', () => {
    expect(currentStreak(dates, '2026-12-15')).toBe(1);
  });

  it('remembers the longest', () => {
    expect(longestStreak([...dates, '2027-02-01', '2027-02-02', '2027-02-08'])).toBe(3);
    expect(longestStreak([])).toBe(0);
  });
});

describe('best paces', () => {
  it.each([
    [989, undefined],
    [990, '1k'],
    [4_949, '1k'],
    [4_950, '5k'],
    [20_886, '10k'],
    [20_887, 'half'],
    [41_774, 'marathon'],
    [100_000, 'marathon'],
  ])('puts %d m in the band %s', (distanceM, band) => {
    expect(bandOf(distanceM)).toBe(band);
  });

  it('counts a run in its highest band only, within the range, and never one without a time', () => {
    const [old, ten, five] = [
      runOn('2026-06-01', 5_000, 1_100),
      runOn('2027-01-02', 10_000, 2_700),
      runOn('2027-01-03'),
    ];
    const runs = [runOn('2027-01-04', 5_000, 1_600), runOn('2027-01-05', 5_000, 0), five, ten, old];

    expect(summarizeProgress({ workouts: [], runs }, '4', '2027-01-06').bestPaces).toMatchObject([
      { band: '5k', paceSecPerKm: 300, runId: five.id },
      { band: '10k', paceSecPerKm: 270, runId: ten.id },
    ]);
  });
});

describe('exercises', () => {
  it('joins spellings, and gives one point a workout from its working sets', () => {
    const first = workoutOn('2027-01-01', [
      {
        name: 'bench ',
        sets: [
          { reps: 6, weightKg: 100 },
          { reps: 1, weightKg: 140, warmup: true },
        ],
      },
      { name: 'Back Squat', sets: [{ reps: 5, weightKg: 20, warmup: true }, {}] },
      {
        name: 'BENCH PRESS',
        sets: [
          { reps: 1, weightKg: 110 },
          { reps: 0, weightKg: 130 },
        ],
      },
    ]);
    const second = workoutOn('2027-01-05', [{ name: 'Bench Press', sets: [{ reps: 20, weightKg: 60 }] }]);

    expect(summarizeProgress({ workouts: [second, first], runs: [] }, '4', '2027-01-06').exercises).toEqual([
      {
        name: 'Bench Press',
        points: [
          { date: '2027-01-01', workoutId: first.id, weightKg: 110, estimatedMaxKg: 120 },
          { date: '2027-01-05', workoutId: second.id, weightKg: 60 },
        ],
      },
    ]);
  });
});

describe('for any history', () => {
  const check = (rule: (...args: Parameters<typeof summarizeProgress>) => void) =>
    fc.assert(
      fc.property(anyHistory, fc.constantFrom(...PROGRESS_RANGES), anyDate('2026-11-01', 150), rule),
      {
        seed: 6,
      },
    );

  it('counts each entry once, in the week of its Monday', () =>
    check((history, range, today) => {
      const { weeks } = progressSchema.parse(summarizeProgress(history, range, today));
      expect(weeks.at(-1)?.start).toBe(mondayOf(today));
      if (range !== 'all') expect(weeks).toHaveLength(Number(range));
      for (const { start, workouts, runs } of weeks) {
        expect(workouts).toBe(history.workouts.filter(({ date }) => mondayOf(date) === start).length);
        expect(runs).toBe(history.runs.filter(({ date }) => mondayOf(date) === start).length);
      }
    }));

  it('does not depend on the order of entries', () =>
    check(({ workouts, runs }, range, today) => {
      expect(
        summarizeProgress({ workouts: workouts.toReversed(), runs: runs.toReversed() }, range, today),
      ).toEqual(summarizeProgress({ workouts, runs }, range, today));
    }));

  it('is the same when joined from single weeks, with only the dates of what came before the range', () =>
    check(({ workouts, runs }, range, today) => {
      const entries = [...workouts, ...runs];
      const mondays = new Set(entries.filter(rangeFilter(range, today)).map(({ date }) => mondayOf(date)));
      const periods = [...mondays].sort().map((monday) => {
        const isInWeek = ({ date }: { date: string }) => mondayOf(date) === monday;
        return summarizePeriod({ workouts: workouts.filter(isInWeek), runs: runs.filter(isInWeek) });
      });
      const earlierDates = entries.map(({ date }) => date).filter((date) => date < rangeStart(range, today));
      expect(joinPeriods(periods, earlierDates, range, today)).toEqual(
        summarizeProgress({ workouts, runs }, range, today),
      );
    }));
});
