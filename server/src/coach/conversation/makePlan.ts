import { isDeepStrictEqual } from 'node:util';
import { WEEKDAYS, type CoachMemory, type Plan, type PlanSession } from '@athlete/core/api/coachPlan';
import { daysBetween, shiftDate, type LocalDate } from '@athlete/core/calendar';
import { raceName } from '../phrases';
import { assemble } from '../planning/assemble';
import { briefFor, type Brief } from '../planning/brief';
import { changesBetween } from '../planning/changes';
import { planFaults } from '../planning/checker';
import { limitsOn } from '../planning/limits';
import { outlinePlan } from '../planning/outline';
import { aroundDaysOff, datesOfMove, exchangeDays, slotsOf } from '../planning/revise';
import type { BrainRequest, Draft } from '../request';
import { weekdayOn } from '../understanding/dates';
import type { Wishes } from '../understanding/understand';
import { contradictionIn } from './contradictions';
import type { PlanIntent } from './intent';
import { makeWorkout } from './makeWorkout';
import { planReply } from './planReply';
import { NOTHING_FITS } from './planText';
import { remember } from './remember';
import { asksForAnother } from './secondThoughts';
import { shapesAWeek, some } from './signals';

const MOST_WEEKS = 26;
/** This many missed sessions in a fortnight count as time off. */
const MISSED_AS_BREAK = 3;

/** What is left of the latest plan. */
export function sessionsAhead({ plan, today, doneDates = [] }: BrainRequest): PlanSession[] {
  return (plan?.sessions ?? []).filter(({ date }) => date >= today && !doneDates.includes(date));
}

const ACTIVITY_TITLES = {
  run: 'Running',
  lift: 'Strength',
  both: 'Strength and cardio',
  cardio: 'Cardio',
  mobility: 'Mobility',
};

function planOf(sessions: PlanSession[], { memory, today, units }: Brief): Plan {
  const race = memory.activity === 'run' || memory.activity === 'both' ? memory.race : undefined;
  const weeks = Math.ceil((daysBetween(today, sessions.at(-1)?.date ?? today) + 1) / 7);
  const kind =
    memory.activity === 'both' && sessions.some(({ type }) => type === 'run')
      ? 'Running and strength'
      : ACTIVITY_TITLES[memory.activity];
  const title = race
    ? `${raceName(race.distanceM, units)} plan`
    : weeks > 1
      ? `${kind}, ${weeks} weeks`
      : `${kind} week`;
  return {
    title: title.charAt(0).toUpperCase() + title.slice(1),
    startDate: today,
    ...(race && { race }),
    sessions,
  };
}

/** Changes that leave the shape of a plan alone, so that only the sessions they touch are remade. */
function withoutDetails({ temporary, avoid, maxLoadKg, ...shape }: CoachMemory): CoachMemory {
  return shape;
}

function revisedSessions(
  ahead: PlanSession[],
  wishes: Wishes,
  before: Brief,
  brief: Brief,
): PlanSession[] | undefined {
  // With nothing new in the message, it is the memory that was edited, in ways that cannot be seen from here.
  if (
    isDeepStrictEqual(before.stated.avoid, brief.stated.avoid) &&
    isDeepStrictEqual(before.stated.temporary ?? [], brief.stated.temporary) &&
    !wishes.condition.missed
  )
    return undefined;
  const loosens =
    wishes.condition.backToNormal ||
    wishes.body.recovered.length > 0 ||
    (before.memory.temporary?.length ?? 0) > (brief.memory.temporary?.length ?? 0);
  if (loosens || !isDeepStrictEqual(withoutDetails(before.memory), withoutDetails(brief.memory)))
    return undefined;
  const limitsDiffer = (date: LocalDate): boolean => {
    const [was, is] = [limitsOn(date, before.memory), limitsOn(date, brief.memory)];
    return (
      was.lighter !== is.lighter ||
      was.minutes !== is.minutes ||
      !isDeepStrictEqual(was.equipment, is.equipment)
    );
  };
  const slots = slotsOf(ahead, brief, limitsDiffer);
  return assemble(wishes.condition.tired ? slots : aroundDaysOff(slots, brief), brief);
}

function withMissedSessions(wishes: Wishes, { missedDates = [], today }: BrainRequest): Wishes {
  const recent = missedDates.filter((date) => daysBetween(date, today) <= 14).length;
  if (recent === 0) return wishes;
  const daysOff =
    wishes.condition.daysOff ?? (recent >= MISSED_AS_BREAK && wishes.condition.effort !== 1 ? 7 : undefined);
  return { ...wishes, condition: { ...wishes.condition, missed: true, daysOff } };
}

/** The weeks to plan, and whether they run past the end of the plan that is being edited. */
function lengthOf(
  { today, plan }: BrainRequest,
  { counts, condition, span }: Wishes,
  ahead: PlanSession[],
): { weeks: number; growsLonger: boolean } {
  const weeksUntil = (date = today): number => Math.ceil((daysBetween(today, date) + 1) / 7);
  const weeksAhead = plan?.race ? 1 : weeksUntil(ahead.at(-1)?.date);
  // A trip that begins later is planned to its end.
  const tripWeeks =
    ahead.length > 0 && condition.travelling && span && span.from > today ? weeksUntil(span.until) : 0;
  return {
    weeks: Math.min(MOST_WEEKS, counts.weeks ?? Math.max(weeksAhead, tripWeeks)),
    growsLonger: !plan?.race && tripWeeks > weeksAhead,
  };
}

function makeWeeks(request: BrainRequest, said: Wishes, intent: PlanIntent, ahead: PlanSession[]): Draft {
  const { today, units, doneDates = [] } = request;
  const wishes = withMissedSessions(said, request);
  const isEdit = ahead.length > 0;
  const before = briefFor(request, request.memory);
  const nowMinutes = isEdit
    ? Math.max(...ahead.slice(0, 7).map(({ durationMin }) => durationMin))
    : undefined;
  const { memory, remarks, question } = remember(wishes, request.memory, {
    today,
    isSingle: false,
    now: isEdit ? before.memory : undefined,
    nowMinutes,
    nextDate: ahead[0]?.date,
    hasLoggedLifts: before.lifts.size > 0,
  });
  if (question) return { text: question, memory: request.memory };

  const { move } = wishes.weekdays;
  const moved = move && datesOfMove(move, ahead, today);
  if (moved) memory.freeDays &&= memory.freeDays.filter((day) => day !== weekdayOn(moved[1]));
  else if (move && isEdit) remarks.push('I found no such session to move.');
  // Today's session is done, so today takes no other.
  const done = doneDates.includes(today) ? [{ from: today, until: today, rest: true }] : [];
  const hasRace =
    memory.race &&
    (memory.activity ?? 'run') !== 'lift' &&
    memory.activity !== 'cardio' &&
    memory.activity !== 'mobility';
  const brief = briefFor(request, {
    ...memory,
    race: hasRace ? memory.race : undefined,
    temporary: [...(memory.temporary ?? []), ...done],
  });

  // With no plan to adjust, soreness or a bad night gets just the next few days.
  const isBridge =
    intent === 'adjust' &&
    !isEdit &&
    !hasRace &&
    !shapesAWeek(wishes) &&
    some(wishes.body.sore, wishes.condition.tired);
  const { weeks, growsLonger } = lengthOf(request, wishes, ahead);
  const lastDate = brief.memory.race
    ? shiftDate(brief.memory.race.date, -1)
    : ((isBridge ? memory.temporary?.at(-1)?.until : undefined) ?? shiftDate(today, weeks * 7 - 1));
  const usedBefore = WEEKDAYS.filter((day) => ahead.slice(0, 7).some(({ date }) => weekdayOn(date) === day));

  const attempts = [
    () =>
      moved &&
      assemble(
        slotsOf(exchangeDays(ahead, moved, move.everyWeek, memory.race?.date), brief, () => false),
        brief,
      ),
    () =>
      isEdit &&
      !wishes.counts.weeks &&
      !growsLonger &&
      revisedSessions(
        ahead,
        said,
        briefFor(request, { ...request.memory, race: brief.memory.race && request.memory.race }),
        brief,
      ),
    () => assemble(aroundDaysOff(outlinePlan(brief, lastDate, usedBefore), brief), brief),
  ];
  for (const attempt of attempts) {
    const sessions = attempt();
    if (!sessions || sessions.length === 0) continue;
    const plan = planOf(sessions, brief);
    if (planFaults(plan, brief).length > 0) continue;

    const changes = isEdit ? changesBetween(ahead, sessions, units) : undefined;
    const text = planReply(plan, brief, {
      request,
      wishes,
      changes,
      remarks,
      isBridge,
      changesActivity: memory.activity !== before.memory.activity,
    });
    return {
      text,
      plan: isBridge ? { ...plan, title: 'Recovery days' } : plan,
      memory,
      ...(changes && { changes }),
    };
  }
  const { race } = brief.memory;
  const isRaceNear = race && daysBetween(today, race.date) <= 7;
  return {
    text: isRaceNear
      ? 'None of your training days falls before the race, and rest is the best preparation now. Start gently and enjoy it.'
      : NOTHING_FITS,
    memory,
  };
}

/** Makes or adjusts a plan. No plan leaves here without passing the checker. */
export function makePlan(request: BrainRequest, wishes: Wishes, intent: PlanIntent): Draft {
  const question = contradictionIn(wishes);
  if (question) return { text: question, memory: request.memory };
  const ahead = intent === 'adjust' ? sessionsAhead(request) : [];
  if (intent === 'workout') return makeWorkout(request, wishes);
  return request.memory.workout && ahead.length === 1
    ? makeWorkout(request, wishes, ahead[0], asksForAnother(wishes))
    : makeWeeks(request, wishes, intent, ahead);
}
