import type { CoachMemory, Plan, PlanSession, RunKind } from '@athlete/core/api/coachPlan';
import { shiftDate, type LocalDate } from '@athlete/core/calendar';
import { describeMinutes } from '@athlete/core/units';
import { assemble } from '../planning/assemble';
import { briefFor, type Brief } from '../planning/brief';
import { changesBetween } from '../planning/changes';
import { planFaults } from '../planning/checker';
import { limitsOn } from '../planning/limits';
import type { Slot } from '../planning/outline';
import { contentsOf, freshest } from '../planning/variety';
import type { BrainRequest, Draft } from '../request';
import { comingDate } from '../understanding/dates';
import type { Wishes } from '../understanding/understand';
import { paragraphs, sentences } from '../phrases';
import { quickMinutes, union } from './afterMessage';
import { NOTHING_FITS, adjustment, assumptions, evidence, overview } from './planText';
import { remember } from './remember';

/** The memory as it applies to one workout, which may fall on any day. */
function forOneWorkout({
  workout = {},
  race,
  freeDays,
  weekendMinutes,
  temporary = [],
  ...memory
}: CoachMemory): CoachMemory {
  const { minutes, equipment, include, effort, kind } = workout;
  return {
    ...memory,
    ...(minutes && { minutesPerSession: minutes }),
    ...(equipment && { equipment }),
    ...(kind === 'mobility' && { activity: 'mobility' }),
    workout,
    include,
    effort,
    avoid: kind === 'run' ? memory.avoid?.filter((term) => term !== 'running') : memory.avoid,
    temporary: temporary.map(({ from, until, spare, lighter, ...passing }) => ({
      from,
      until,
      spare,
      lighter,
      equipment: equipment ? undefined : passing.equipment,
    })),
  };
}

const NOTHING_ELSE =
  'I have nothing else within those limits. Name other equipment, another part of the body or another kind of session, and I will make a new one.';

/** The kind of run for someone who names none. Only those who already run, and want no less, are offered hard ones. */
function usualRunKind(brief: Brief): RunKind {
  const { level, workout: { effort = 0 } = {} } = brief.memory;
  const kinds: RunKind[] =
    effort > 0
      ? ['tempo', 'intervals']
      : effort < 0 || level === 'beginner' || brief.running.walks
        ? ['easy']
        : ['easy', 'tempo', 'intervals'];
  return (
    freshest(
      kinds.map((name) => ({ name })),
      brief,
    )[0]?.name ?? 'easy'
  );
}

function workoutSlot(date: LocalDate, brief: Brief): Slot {
  const { memory, running, logs } = brief;
  const { kind, focus, runKind, distanceM, minutes, equipment, effort = 0 } = memory.workout ?? {};
  const runs = memory.activity === 'run' && !equipment;
  const usualM =
    runKind === 'long'
      ? running.longestM * 1.05
      : Math.min(running.longestM, Math.max(running.longestM * 0.7, 5_000));
  const wantedM = distanceM ?? (minutes ? ((minutes * 60) / running.easyPace) * 1_000 : usualM);
  return {
    date,
    kind: kind ?? (runs ? 'run' : 'strength'),
    turn: logs.workouts.length,
    stage: 0,
    focus,
    runKind: runKind ?? usualRunKind(brief),
    distanceM: wantedM * (distanceM ? 1 : 1 + 0.15 * effort),
  };
}

/** What a request for another workout, or for a quick one, came to. */
function remarkOn(
  session: PlanSession,
  wishes: Wishes,
  { workout }: CoachMemory,
  replaced?: PlanSession,
): string {
  const minutes = workout?.minutes;
  const isQuick = minutes !== undefined && minutes === quickMinutes(wishes) && !wishes.time.step;
  const repeats = contentsOf(session).filter((name) => replaced && contentsOf(replaced).includes(name));
  return sentences(
    isQuick && `I took quick to mean up to ${describeMinutes(minutes)}. Give me a number for more or less.`,
    replaced &&
      (repeats.length === contentsOf(session).length
        ? NOTHING_ELSE
        : repeats.length > 0
          ? 'It has other exercises wherever the same limits allow.'
          : 'It is a different one, within the same limits.'),
  );
}

/** One session, or an edit of the one that is `ahead`, or one that `differs` from it. */
export function makeWorkout(
  request: BrainRequest,
  wishes: Wishes,
  ahead?: PlanSession,
  differs = false,
): Draft {
  const { today, units } = request;
  const now = ahead && briefFor(request, forOneWorkout(request.memory)).memory;
  const { memory } = remember(wishes, request.memory, {
    today,
    isSingle: true,
    now,
    nowMinutes: ahead?.durationMin,
  });
  const replaced = differs ? ahead : undefined;
  if (replaced) {
    const latest = contentsOf(replaced);
    const older = union(memory.workout?.passedOver, [], latest);
    memory.workout = { ...memory.workout, passedOver: union(older, latest) };
  }
  const asked = forOneWorkout(memory);
  // Someone who names a distance to run is taken at their word, unless their logs say otherwise.
  const brief = briefFor(request, {
    ...asked,
    longestRunM: asked.longestRunM ?? (asked.level === 'beginner' ? undefined : memory.workout?.distanceM),
  });
  const [weekday] = wishes.weekdays.on;
  const date = weekday
    ? comingDate(weekday, today)
    : wishes.span?.from === shiftDate(today, 1)
      ? wishes.span.from
      : (ahead?.date ?? today);
  const sessions = assemble([workoutSlot(date, brief)], brief, true);
  const [session] = sessions;
  const plan: Plan = { title: session?.title ?? '', startDate: today, sessions };
  if (!session || planFaults(plan, brief).length > 0) return { text: NOTHING_FITS, memory };

  const changes = ahead && changesBetween([ahead], sessions, units);
  const wasCut =
    (memory.workout?.distanceM ?? 0) > (session.distanceM ?? Infinity) * 1.05 &&
    !limitsOn(date, brief.memory).lighter;
  const [focus] = memory.workout?.focus ?? [];
  const lostFocus =
    session.type === 'strength' && focus !== undefined && focus !== 'full' && !session.focus?.includes(focus);
  const text = paragraphs(
    sentences(
      overview(plan, brief, true),
      adjustment(
        session.type === 'mobility' ? { ...wishes, body: { ...wishes.body, sore: [] } } : wishes,
        replaced && changes?.length === 0 ? undefined : changes,
        brief,
      ),
      remarkOn(session, wishes, memory, replaced),
      lostFocus && 'Too little of what you asked for fits those limits, so this trains what does.',
      wasCut &&
        'That is shorter than you asked for, to fit your time and to stay within 10% of your longest recent run.',
    ),
    session.type !== 'mobility' && brief.running.source !== 'stated' && evidence(plan, brief),
    !ahead && assumptions(plan, brief, true),
  );
  return { text, plan, memory, ...(changes && { changes }) };
}
