import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { anyDate } from '../test/entries';
import {
  daysBetween,
  describeDate,
  describeDay,
  isLocalDate,
  localDateOf,
  mondayOf,
  shiftDate,
  weekdayOf,
  weekIndexOf,
} from './calendar';

afterEach(() => vi.unstubAllEnvs());

// São Paulo's clocks once changed at midnight, so some of its days have no 00:00.
describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'America/Sao_Paulo'])('in %s', (zone) => {
  it('keeps week 53 of 2026 whole', () => {
    vi.stubEnv('TZ', zone);
    expect(['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'].map(mondayOf)).toEqual([
      '2026-12-21',
      '2026-12-28',
      '2026-12-28',
      '2027-01-04',
    ]);
    expect(weekIndexOf('2027-01-04') - weekIndexOf('2026-12-27')).toBe(2);
  });

  it('steps over clock changes a day at a time', () => {
    vi.stubEnv('TZ', zone);
    expect(shiftDate('2026-03-08', 1)).toBe('2026-03-09');
    expect(shiftDate('2026-11-02', -1)).toBe('2026-11-01');
    expect(daysBetween('2026-03-02', '2026-04-06')).toBe(35);
    expect(describeDate('2018-11-04', 'full')).toBe('Sun 4 Nov 2018');
  });

  it('agrees with date-fns on the week of any date', () => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(anyDate('1960-01-01', 40_000), fc.integer({ min: -999, max: 999 }), (date, days) => {
        const monday = mondayOf(date);
        expect(monday).toBe(formatISO(startOfISOWeek(parseISO(date)), { representation: 'date' }));
        expect(daysBetween(monday, date)).toBe(weekdayOf(date));
        expect(daysBetween(date, shiftDate(date, days))).toBe(days);
        expect(weekIndexOf(date)).toBe(weekIndexOf(shiftDate(monday, -1)) + 1);
      }),
      { seed: 53 },
    );
  });
});

it('dates an instant by the local clock, through the hour that happens twice', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const instants = [
    '2026-11-01T06:59:00Z',
    '2026-11-01T08:30:00Z',
    '2026-11-01T09:30:00Z',
    '2026-11-02T07:59:00Z',
  ];
  expect(instants.map((instant) => localDateOf(new Date(instant)))).toEqual([
    '2026-10-31',
    '2026-11-01',
    '2026-11-01',
    '2026-11-01',
  ]);
});

it('names nearby days, and gives the year only when it differs', () => {
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03'];
  expect(dates.map((date) => describeDay(date, '2027-01-01'))).toEqual([
    'Wed 30 Dec 2026',
    'Yesterday',
    'Today',
    'Tomorrow',
    'Sun 3 Jan',
  ]);
});

it('knows a date from other text', () => {
  expect(['2028-02-29', '2027-02-29', '2027-01', 'soon', ''].filter(isLocalDate)).toEqual(['2028-02-29']);
});
