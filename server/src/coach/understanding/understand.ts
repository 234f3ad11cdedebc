import type { CoachMemory } from '@athlete/core/api/coachPlan';
import type { BrainRequest } from '../request';
import { readBody, SORE, type BodyReading } from './body';
import { readCondition, type ConditionReading } from './condition';
import { readCounts, type CountReading } from './counts';
import { comingDate } from './dates';
import { readEquipment, type EquipmentReading } from './equipment';
import { readExercises, type ExerciseReading } from './exercises';
import { sessionsIn } from './figures';
import { readTime, type TimeReading } from './minutes';
import { normalise } from './normalise';
import { readProfile, readSplit, type ProfileReading } from './profile';
import { readRace, type RaceWish } from './race';
import { readRunning } from './running';
import { readSpan, type Span } from './spans';
import { readWeightTarget, type WeightTarget } from './targets';
import { readWeekdays, type WeekdayReading } from './weekdays';
import { anyOf, Wording } from './wording';

/** Everything that one message says. */
export interface Wishes {
  /** The message, normalised. */
  text: string;
  /** What no reader made use of. */
  unread: string;
  /** Statements that replace what is remembered as they stand. */
  facts: CoachMemory;
  race: RaceWish;
  runM?: number;
  /** A weekly distance to build up to. */
  goalWeeklyM?: number;
  target?: WeightTarget;
  counts: CountReading;
  time: TimeReading;
  weekdays: WeekdayReading;
  equipment: EquipmentReading;
  exercises: ExerciseReading;
  body: BodyReading;
  condition: ConditionReading;
  activities: Omit<ProfileReading, 'facts'>;
  span?: Span;
}

const SORENESS = anyOf(SORE);

/**
 * In "make Friday lighter" or "only 20 minutes on Friday", the day says when the change holds rather than when to train.
 * "On Fridays" has no end, so it gets no span.
 */
function dayOfChange(
  { text, today }: BrainRequest,
  { on }: WeekdayReading,
  isChange: boolean,
): { span?: Span } | undefined {
  const [day, ...others] = on;
  if (!day || others.length > 0 || !isChange) return undefined;
  const date = comingDate(day, today);
  return /[a-z]days\b|\bevery\b/i.test(text) ? {} : { span: { from: date, until: date } };
}

/** The order matters: each reader sees only what those before it left. */
export function understand(request: BrainRequest): Wishes {
  const { today, units, turns } = request;
  const text = normalise(request.text);
  const wording = new Wording(text);

  const split = readSplit(wording);
  const { goalPaceSecPerKm, goalWeeklyM, ...running } = readRunning(wording, units);
  const { race, result, runM } = readRace(wording, request, { ...running, goalPaceSecPerKm });
  const target = readWeightTarget(wording, request);
  const exercises = readExercises(wording, request);
  const body = readBody(wording);
  const soreParts = body.sore.length + body.recovered.length;
  if (soreParts > 0) wording.take(SORENESS);
  const beforeCondition = new Wording(wording.unread);
  const condition = readCondition(wording);
  const isPassing = condition.travelling || condition.tired || condition.rests || soreParts > 0;
  const isTrip = condition.travelling && request.plan !== undefined && !request.memory.workout;
  const span = readSpan(wording, today, isPassing, isTrip) ?? readSpan(beforeCondition, today, false, isTrip);
  const time = readTime(wording);
  const equipment = readEquipment(wording, request);
  const counts = readCounts(wording, race.distanceM !== undefined);
  const previous = turns?.findLast(({ role }) => role === 'user')?.text;
  const weekdays = readWeekdays(wording, {
    sessions: sessionsIn(counts),
    previous,
    longRunDay: request.memory.longRunDay,
  });
  const oneDay =
    !span && request.plan
      ? dayOfChange(request, weekdays, condition.effort === -1 || time.minutes !== undefined)
      : undefined;
  const { facts, ...activities } = readProfile(wording, request.plan !== undefined);

  return {
    text,
    unread: wording.unread,
    facts: { ...facts, ...(result && { recentResult: result }), ...running, ...(split && { split }) },
    race,
    runM,
    goalWeeklyM,
    target,
    counts,
    time,
    weekdays: oneDay ? { ...weekdays, on: [], exclusive: false } : weekdays,
    equipment,
    exercises,
    body,
    condition,
    activities,
    span: span ?? oneDay?.span,
  };
}
