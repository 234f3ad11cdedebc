import { WEEKDAYS, type CoachMemory, type Weekday } from '@athlete/core/api/coachPlan';
import { daysBetween, describeDate, shiftDate, type LocalDate } from '@athlete/core/calendar';
import { pluralize } from '@athlete/core/text';
import type { Brief } from '../planning/brief';
import { raceDemands } from '../planning/outline';
import { comingDate } from '../understanding/dates';
import type { Wishes } from '../understanding/understand';
import type { RaceWish } from '../understanding/race';
import { anyOf } from '../understanding/wording';
import { dayList } from '../phrases';
import { LIFTING_ALONE } from './afterMessage';
import { askedMix, type Mix } from './weekMix';

/** A memory being brought up to date with one message. */
export interface Update {
  memory: CoachMemory;
  /** Things to tell the athlete beside the plan. */
  remarks: string[];
  /** Set where the message contradicts itself. Nothing is planned until it is answered. */
  question?: string;
}

const MOST_RACE_DAYS = 371;
const SUPPORTS_RUNNING = anyOf(
  '(?:support|complement|alongside|help|improve) (?:my |the )?(?:running|it|marathon|half)|runners?|(?:just|only) (?:need |want )?the (?:strength|gym|lifting)',
);

/** While a plan is being edited, a new distance with no date is the same day's race. */
export function rememberRace(wish: RaceWish, today: LocalDate, isEdit: boolean, update: Update): void {
  const { memory, remarks } = update;
  if (wish.cancelled) {
    if (memory.race) memory.activity ??= 'run';
    delete memory.race;
    if (!wish.distanceM) return;
  }
  if (wish.dropsGoal) delete memory.race?.goalSec;
  if (wish.impossible) {
    update.question = `That date, "${wish.impossible}", isn't on the calendar. Which day is the race?`;
    return;
  }
  const distanceM = wish.distanceM ?? memory.race?.distanceM;
  if (!distanceM) {
    if (wish.named && wish.date) update.question = 'I can plan up to that day. How long is the race?';
    return;
  }
  if (!wish.distanceM && !wish.date && !wish.goalSec && !wish.shiftDays) return;
  if (distanceM > 42_195 || distanceM < 1_000) {
    update.question =
      'I plan for races from a mile to the marathon. Would one of those do, or shall I plan weeks of base running?';
    return;
  }

  const known = memory.race;
  const isSameRace = known !== undefined && (known.distanceM === distanceM || isEdit);
  let date = wish.date ?? (isSameRace ? shiftDate(known.date, wish.shiftDays ?? 0) : undefined);
  if (!date) {
    const weeks =
      raceDemands(distanceM).usualWeeks * (memory.level === 'beginner' && distanceM > 14_000 ? 1.5 : 1);
    date = comingDate('sun', shiftDate(today, weeks * 7 - 3));
    remarks.push(
      `You gave no date, so I assumed ${describeDate(date, 'weekday')}, about ${weeks} weeks away. Tell me the real one and I'll replan.`,
    );
  } else if (wish.rough) {
    remarks.push(
      `I assumed the race is on ${describeDate(date, 'weekday')}. Tell me the exact day and I'll move the taper.`,
    );
  }
  if (date <= today) {
    update.question =
      date === today
        ? 'The race is today, so there is nothing left to train. Start gently and enjoy it. Shall I plan an easy week afterwards?'
        : `${wish.rough ? 'That race' : describeDate(date, 'full')} has already passed. When is the next one, or shall I plan an easy week?`;
  } else if (daysBetween(today, date) > MOST_RACE_DAYS) {
    update.question = `${describeDate(date, 'full')} is over a year away, too far to plan day by day. Is that date right, or shall I plan 12 weeks of base running?`;
  } else {
    const goalSec = wish.goalSec ?? (known?.distanceM === distanceM ? known.goalSec : undefined);
    memory.race = { date, distanceM, ...(goalSec && { goalSec }) };
    if (memory.activity !== 'run' && memory.activity !== 'both') delete memory.activity;
  }
}

function rememberFreeDays({ weekdays, text }: Wishes, asked: number | undefined, update: Update): void {
  const { memory } = update;
  const { on, off, freed, exclusive, longRunDay, runDays } = weekdays;
  const both = on.filter((day) => off.includes(day));
  // "Weekdays, but not Friday" narrows a group. "Monday and Friday, never Friday" is a slip.
  if (both.length > 0 && (both.length === on.length || (weekdays.each && on.length <= 4))) {
    update.question = `You asked both to train on ${dayList(both)} and to keep it free. Which should it be?`;
  }
  if (weekdays.spellsOut && asked !== undefined && on.length > asked) {
    update.question = `You asked for ${pluralize(asked, 'day')} a week and named ${on.length}: ${dayList(on)}. Shall I plan ${on.length} days, or which would you leave out?`;
  }
  if (longRunDay && off.includes(longRunDay)) {
    update.question = `You asked for the long run on ${dayList([longRunDay])}, and also to keep that day free. Which should it be?`;
  }
  const listsAllDays =
    on.length > 0 &&
    (exclusive ||
      (asked === undefined ? on.length > 1 && !/\b(?:this|next) weekend\b/.test(text) : on.length >= asked));
  const wasFree = listsAllDays ? WEEKDAYS.filter((day) => !on.includes(day)) : (memory.freeDays ?? []);
  const opened = [...freed, ...on, longRunDay];
  const freeDays = WEEKDAYS.filter(
    (day) => off.includes(day) || (wasFree.includes(day) && !opened.includes(day)),
  );
  if (freeDays.length === WEEKDAYS.length)
    update.question ??= 'That leaves no day to train on. Which days would work?';
  else if (freeDays.length > 0 || memory.freeDays) memory.freeDays = freeDays;

  if (listsAllDays && weekdays.each && asked === undefined)
    memory.daysPerWeek = WEEKDAYS.length - freeDays.length;
  if (longRunDay) memory.longRunDay = longRunDay;
  if (memory.longRunDay && freeDays.includes(memory.longRunDay)) delete memory.longRunDay;
  if (listsAllDays) delete memory.runDays;
  if (!listsAllDays && weekdays.liftDays.length > 0)
    memory.liftDays = WEEKDAYS.filter((day) => weekdays.liftDays.includes(day));
  else if (listsAllDays) delete memory.liftDays;
  if (runDays.length > 0 && runDays.length < (asked ?? on.length)) {
    memory.runDays = WEEKDAYS.filter((day) => runDays.includes(day));
    Object.assign(memory, { activity: 'both', runsPerWeek: memory.runDays.length });
  }
}

function daysOf(
  { days, runs, lifts }: Mix,
  { counts, activities }: Wishes,
  daysNow: number,
): number | undefined {
  if (counts.scale) return Math.min(7, Math.ceil(daysNow * counts.scale));
  if (counts.step) return Math.max(1, Math.min(7, daysNow + counts.step));
  if (!runs || !lifts) return days ?? (runs || lifts);
  // Days beyond the runs and lifts are for whatever else was asked for.
  const hasOthers = activities.wanted.includes('mobility') || activities.wanted.includes('cardio');
  return Math.max(runs + lifts, hasOthers ? (days ?? 0) : 0);
}

function questionAbout(
  days: number,
  { runs, lifts, days: stated }: Mix,
  restDays: number | undefined,
  open: Weekday[],
): string | undefined {
  if (runs && lifts && stated !== undefined && runs + lifts > stated)
    return `${pluralize(runs, 'run')} and ${pluralize(lifts, 'lifting session')} need ${runs + lifts} days, as I plan one session a day, but you asked for ${stated}. Which should give?`;
  if (stated !== undefined && Math.max(runs ?? 0, lifts ?? 0) > stated)
    return `I plan one session a day, so ${runs ?? lifts} sessions don't fit in ${pluralize(stated, 'day')}. Shall I plan ${pluralize(stated, 'day')}?`;
  if (restDays && days + restDays > 7)
    return `${days} training days and ${pluralize(restDays, 'rest day')} don't fit in a week. Which should give?`;
  if (days > 7 || days < 1)
    return `I plan one session a day, so between 1 and 7 a week, and you asked for ${days}. How many days can you train?`;
  if (days > open.length)
    return `You asked for ${days} days a week, but that conflicts with having only ${dayList(open)} to train on. Shall I plan ${pluralize(open.length, 'day')}, or can you free up another?`;
  return undefined;
}

/** For a week whose count names one kind of session: whether the other kind has a place in it too. */
function rememberOneKind(
  runs: number | undefined,
  wishes: Wishes,
  openDays: number,
  memory: CoachMemory,
): void {
  const {
    activities: { wanted },
    counts,
    race,
    text,
  } = wishes;
  delete memory.runsPerWeek;
  if (!runs) {
    // "Two strength sessions to support my running" leaves the running to the athlete.
    const alsoRuns = (wanted.includes('run') || race.distanceM !== undefined) && !SUPPORTS_RUNNING.test(text);
    memory.activity = (alsoRuns || wanted.includes('cardio')) && !LIFTING_ALONE.test(text) ? 'both' : 'lift';
    return;
  }
  // "Three runs and some strength" is still three runs.
  const alsoLifts = wanted.includes('lift') && counts.days === undefined && !/\balready\b/.test(text);
  const daysPerWeek = Math.min(openDays, runs + (runs >= 5 ? 1 : 2));
  if (alsoLifts && daysPerWeek > runs)
    Object.assign(memory, { activity: 'both', daysPerWeek, runsPerWeek: runs });
  else memory.activity = 'run';
}

/** Days a week, which days, and how they divide between running and lifting. `now` is the plan being edited. */
export function rememberDays(wishes: Wishes, now: Brief['memory'] | undefined, update: Update): void {
  const { memory, remarks } = update;
  const { counts, weekdays } = wishes;
  const mix = askedMix(wishes, now);
  const asked = daysOf(mix, wishes, now?.daysPerWeek ?? memory.daysPerWeek ?? 3);
  rememberFreeDays(wishes, asked, update);
  const open = WEEKDAYS.filter((day) => !memory.freeDays?.includes(day));
  const days = asked ?? (counts.everyDay && weekdays.on.length === 0 ? open.length : undefined);
  if (days === undefined) {
    if ((memory.daysPerWeek ?? 0) <= open.length) return;
    memory.daysPerWeek = open.length;
    remarks.push(`That leaves ${pluralize(open.length, 'day')} a week to train on.`);
    return;
  }

  update.question ??= questionAbout(days, mix, counts.restDays, open);
  memory.daysPerWeek = days;
  const runs = mix.runs ?? (mix.lifts && days - mix.lifts);
  if (runs && runs < days) Object.assign(memory, { activity: 'both', runsPerWeek: runs });
  else if (runs || mix.lifts) rememberOneKind(runs, wishes, open.length, memory);
}
