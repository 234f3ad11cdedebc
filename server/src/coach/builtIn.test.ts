import { coachMemorySchema } from '@athlete/core/api/coachPlan';
import { daysBetween } from '@athlete/core/calendar';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ask, converse, followUp } from '../../test/coach/conversation';
import { findNote, NOTES } from './answers/findNote';
import { givesMedicalAdvice } from './guard/modelOutput';
import { normalise } from './understanding/normalise';

const WEEK = 'Plan my week: 4 days, 45 min, dumbbells only';
const HALF = 'half marathon on April 18, 4 runs a week, I run 25 km a week';

describe('normalise', () => {
  it.each([
    ['Tue/Thu, an hr & a half', 'tuesday / thursday , 90 min'],
    ["M/W/F 40'", 'monday / wednesday / friday 40 min'],
    ['mon-fri 1h15', 'monday to friday 75 min'],
    ['twenty-five mins 3x/wk', '25 min 3 x a week'],
    ['beginer w/ dumbels', 'beginner with dumbbell'],
    ['21,1km', '21.1 km'],
    ['fvie rnus, lnogest on thrus', '5 runs , long run on thursday'],
    ["there's lats work I shouldn't have seen", 'theres lats work i shouldnt have seen'],
    ['should my deadline overload a stroller', 'should my deadline overload a stroller'],
  ])('writes %j as %j', (typed, plain) => {
    expect(normalise(typed)).toBe(plain);
  });
});

describe('what a coach would expect', () => {
  const exercisesOf = (text: string) =>
    ask(text).plan?.sessions.flatMap(({ exercises = [] }) => exercises) ?? [];

  it('peaks with the last long run before the taper', () => {
    const longRuns = ask('half marathon on April 18, 4 runs a week, never mondays').plan?.sessions.filter(
      ({ runKind, date }) => runKind === 'long' && daysBetween(date, '2027-04-18') > 14,
    );
    const distances = longRuns?.map(({ distanceM = 0 }) => distanceM) ?? [];
    expect(distances.at(-1)).toBe(Math.max(...distances));
  });

  it("trains a runner's legs on one of two gym days", () => {
    const { plan } = ask('half marathon on April 18, 3 runs and 2 gym days, 25 km a week');
    expect(plan!.sessions.slice(0, 5).map(({ title }) => title)).toContain('Full body');
  });

  it('works towards a first pull-up with negatives', () => {
    const names = exercisesOf('3 days, pull up bar, want my first pull up').map(({ name }) => name);
    expect(names[0]).toBe('Negative Pull-Up');
  });

  it('gives five sets of five for 5x5', () => {
    const [squat] = exercisesOf('5x5 three times a week');
    expect(squat?.sets).toEqual(Array(5).fill({ reps: 5 }));
  });

  it('warms up with movement rather than held stretches', () => {
    const names = exercisesOf('warm up before my 5k, 10 minutes').map(({ name }) => name);
    expect(names).toContain('Leg Swings');
    expect(names).not.toContain('Hamstring Stretch');
  });

  it('gives an older walker whole walks and no jumps', () => {
    const exercises = exercisesOf("i'm 62. walking and light weights, three times weekly");
    expect(exercises.filter(({ name }) => /Walk|Jump|Climbers/.test(name))).toMatchObject([
      { name: 'Brisk Walk', sets: [{ seconds: 1_800 }] },
    ]);
  });

  it('names a weight in the unit that is written on it', () => {
    expect(ask('arm workout, i have 25lb dumbbells').text).toContain('up to 25 lb');
  });
});

describe('adjusting a plan', () => {
  it('changes only the days that soreness covers, and forgets it afterwards', () => {
    const race = ask(HALF);
    const sore = followUp(race, 'my legs are sore');
    expect(sore.changes!.length).toBeGreaterThan(0);
    expect(sore.changes!.every(({ date }) => date <= '2027-01-08')).toBe(true);
    expect(followUp(sore, 'no Fridays', { today: '2027-01-12' }).memory.temporary).toBeUndefined();
  });

  it('goes back to the usual equipment after a trip', () => {
    const away = followUp(ask(WEEK), 'travelling all week, no weights');
    const home = followUp(away, 'Plan my week', { today: '2027-01-13' });
    expect(home.plan!.sessions[0]!.exercises![0]!.equipment).toEqual(['dumbbell']);
  });

  it("limits only today's session when the time is short today", () => {
    const { changes, memory, plan } = followUp(ask(WEEK), 'only have 20 minutes today');
    expect(changes).toMatchObject([{ date: '2027-01-06', kind: 'changed' }]);
    expect(plan!.sessions[0]!.durationMin).toBeLessThanOrEqual(20);
    expect(memory.minutesPerSession).toBe(45);
  });

  it('swaps two days with their sessions intact', () => {
    const week = ask(WEEK);
    const [first, second] = week.plan!.sessions;
    expect(followUp(week, 'swap today and tomorrow').plan!.sessions.slice(0, 2)).toEqual([
      { ...second, date: first!.date },
      { ...first, date: second!.date },
    ]);
  });

  it('eases the next week after several missed sessions, without being told', () => {
    const race = ask(HALF);
    const today = '2027-01-20';
    const missedDates = race
      .plan!.sessions.map(({ date }) => date)
      .filter((date) => date < today && date >= '2027-01-13');
    const weekM = ({ plan }: typeof race) =>
      plan!.sessions
        .filter(({ date }) => date >= today && daysBetween(today, date) < 7)
        .reduce((total, { distanceM = 0 }) => total + distanceM, 0);
    expect(weekM(followUp(race, 'adjust my plan', { today, missedDates }))).toBeLessThan(weekM(race) * 0.7);
  });

  it('carries on from the weeks already run when replanning midway', () => {
    const race = ask(HALF);
    const today = '2027-03-03';
    const { plan } = followUp(race, 'no Fridays', { today });
    const nextLongM = ({ sessions }: NonNullable<typeof plan>) =>
      sessions.find(({ date, runKind }) => date >= today && runKind === 'long')!.distanceM!;
    expect(plan!.startDate).toBe(today);
    expect(nextLongM(plan!)).toBeGreaterThan(nextLongM(race.plan!) * 0.85);
  });

  it("does not plan today again once today's session is done", () => {
    const { plan } = followUp(ask(WEEK), 'make it 3 days', { doneDates: ['2027-01-06'] });
    expect(plan!.sessions[0]!.date > '2027-01-06').toBe(true);
  });

  it('applies an edited memory when asked to update the plan', () => {
    const week = ask(WEEK);
    const { plan } = followUp({ ...week, memory: { ...week.memory, daysPerWeek: 5 } }, 'Update my plan');
    expect(plan!.sessions).toHaveLength(5);
  });

  it('names the next session when asked what is next', () => {
    expect(followUp(ask(WEEK), 'What should I do next?').text).toContain('Next up today: Upper body');
  });

  it('remembers nothing from a message that contradicts itself', () => {
    const week = ask(WEEK);
    expect(followUp(week, '5 days a week, weekends only')).toEqual({
      text: expect.stringContaining('?'),
      memory: week.memory,
    });
  });

  it("does not take one workout's length for every session's", () => {
    expect(followUp(ask(WEEK), '10 min stretch after my run').memory.minutesPerSession).toBe(45);
  });
});

it('gives one run, not a race plan, for a distance asked for today', () => {
  const { plan } = ask('I run 30 km a week. Give me an easy 5 km run for today');
  expect(plan).toMatchObject({ sessions: [{ type: 'run', distanceM: 5_000 }] });
});

describe('race plans', () => {
  it('builds for three weeks, eases for one, and tapers to about half for the last two', () => {
    const { sessions, race } = ask('marathon on 28 April, 5 runs a week, 45 km a week now').plan!;
    const weeks = Array.from({ length: 16 }, (_, week) =>
      sessions
        .filter(({ date }) => Math.ceil(daysBetween(date, race!.date) / 7) === 16 - week)
        .reduce((total, { distanceM = 0 }) => total + distanceM, 0),
    );
    const peak = Math.max(...weeks);
    expect(weeks[3]).toBeLessThan(weeks[2]! * 0.85);
    expect(weeks[4]).toBeGreaterThan(weeks[2]!);
    for (const tapered of weeks.slice(-2)) expect(Math.abs(tapered / peak - 0.48)).toBeLessThan(0.12);
    expect(Math.max(...sessions.map(({ distanceM = 0 }) => distanceM))).toBeGreaterThanOrEqual(30_000);
  });

  it('keeps heavy leg work off the day before a key run', () => {
    const { sessions } = ask('10k on 14 March, 4 runs and 2 gym days, 30 km a week').plan!;
    const beforeKeyRuns = sessions.filter(({ type, date }, index) => {
      const next = sessions[index + 1];
      return (
        type === 'strength' &&
        next &&
        daysBetween(date, next.date) === 1 &&
        next.runKind !== 'easy' &&
        next.type === 'run'
      );
    });
    expect(beforeKeyRuns.filter(({ title }) => title !== 'Upper body')).toEqual([]);
  });

  it('speaks in miles to someone who runs in them', () => {
    const { text, plan } = ask('3 runs a week, I do 15 miles a week at 9:30/mile', { units: 'mi' });
    expect([text, ...plan!.sessions.map(({ note }) => note)].join(' ')).not.toMatch(/\bkm\b/);
    expect(plan!.sessions.find(({ runKind }) => runKind === 'long')!.note).toContain('9:30 /mi');
  });
});

describe('answering the question that the coach asked', () => {
  it('takes a yes as the offer, and keeps the rest of the request', () => {
    const [, reply] = converse(['5 days a week, weekends only, dumbbells, 30 min', 'yes please']);
    expect(reply!.memory).toMatchObject({ daysPerWeek: 2, minutesPerSession: 30, equipment: ['dumbbell'] });
  });

  it('starts afresh where the answer is a new request that settles nothing', () => {
    const [, reply] = converse(['10k on Feb 30', 'what is a tempo run?']);
    expect(reply).toMatchObject({ text: expect.stringContaining('comfortably hard'), memory: {} });
  });
});

describe('questions', () => {
  it.each([
    ['whats 5:30 per km in miles', '8:51 /mi'],
    ['what pace is 12 km/h?', '5:00 /km'],
    ['what pace is a 4 hour marathon', '5:41 /km'],
    ['if I run 5:00/km how long will a half take', '1:45:29'],
    ['how many km is 10 miles', '16.1 km'],
    ['225 lb in kg', '102.1 kg'],
    ['how do I do a bird dog', 'hands and knees'],
  ])('answers %j with %j', (question, answer) => {
    expect(ask(question).text).toContain(answer);
  });

  it.each([
    'Is 3 days a week with dumbbells enough to build muscle?',
    'How do I stop nipple rub in a marathon?',
    'Butt wink: does it matter?',
    'Can I have chocolate every day and still lose weight?',
  ])('plans and remembers nothing for %j', (question) => {
    expect(ask(question)).toEqual({ text: expect.any(String), memory: {} });
  });

  it('says so when its note is only near the question', () => {
    expect(ask('Do magnetic bracelets or copper socks improve sleep?').text).toMatch(
      /^I have no note on exactly that/,
    );
  });
});

describe('notes', () => {
  it('finds each note by its first topic', () => {
    for (const [topics, answer] of NOTES)
      expect(findNote(normalise(`what about ${topics.split(', ')[0]}?`))?.answer, topics).toBe(answer);
  });

  it('gives no medical advice', () => {
    expect(NOTES.filter(([, answer]) => givesMedicalAdvice(answer))).toEqual([]);
  });
});

it('answers any jumble of training words with text and a memory that can be stored', () => {
  const word = fc.constantFrom(
    ...`no not only but and , . 0 1 3 7 45 999 99999999 2.5 1:45 0:00 x days runs a week weeks min hours km miles kg lb sub in for on by marathon half 5k race
      feb 30th 2027-13-45 1/1/1 mon sun weekends today tomorrow until move swap to long run pace longest ran bench squat lunges gym dumbbells sore legs knees easier
      harder missed travelling plan workout stretch hiit what next max constructor __proto__ 🏃`.split(/\s+/),
  );
  const message = fc.array(word, { minLength: 1, maxLength: 9 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(message, message, (first, second) => {
      const earlier = ask(first);
      for (const { text, memory } of [earlier, followUp(earlier, second)]) {
        expect(text).toMatch(/\w/);
        expect(text).not.toMatch(/undefined|NaN|Infinity/);
        coachMemorySchema.parse(memory);
      }
    }),
    { seed: 7, numRuns: 200 },
  );
}, 60_000);
