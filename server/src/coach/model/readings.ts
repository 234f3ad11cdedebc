import { isDeepStrictEqual } from 'node:util';
import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { metresOf } from '../understanding/distances';
import { normalise } from '../understanding/normalise';
import type { Wishes } from '../understanding/understand';
import type { Reading } from './answer';

const MOST_QUOTED_WORDS = 10;
const FILLER =
  /\b(?:plan|my|me|i|a|an|the|week|workout|session|training|please|give|make|it|for|to|and|of|want|need|adjust|today|this|only|just|with|no|can|you)\b|[,./]/g;

/** A model that invents a quote cannot be trusted with the rest of its answer. */
export const quotesTruly = (readings: Reading[], { text }: Wishes): boolean =>
  readings.every(({ quote }) => text.includes(normalise(quote)));

/** A reading counts only if it quotes a few telling words of the message that code made nothing of. */
function isGrounded({ quote }: Reading, { unread }: Wishes): boolean {
  const words = normalise(quote);
  return (
    words.split(' ').length <= MOST_QUOTED_WORDS &&
    words.replace(FILLER, '').trim() !== '' &&
    ` ${unread} `.includes(` ${words} `)
  );
}

function addReading(wishes: Wishes, reading: Reading): void {
  const { counts, time, equipment, weekdays, body, exercises, facts, activities, condition, race } = wishes;
  switch (reading.field) {
    case 'daysPerWeek':
      counts.days ??= reading.value;
      break;
    case 'minutesPerSession':
      time.minutes ??= reading.value;
      break;
    case 'equipment':
      equipment.have ??= reading.value;
      break;
    case 'freeDays':
      weekdays.off.push(...reading.value);
      break;
    case 'sore':
    case 'spare':
      if (body.focus.length === 0) body[reading.field].push(...reading.value);
      break;
    case 'avoid':
      exercises.avoid.push(...reading.value);
      break;
    case 'level':
      facts.level ??= reading.value;
      break;
    case 'activity':
      if (activities.wanted.length === 0) activities.wanted.push(reading.value);
      break;
    case 'effort':
      if (condition.effort ?? condition.tired) break;
      if (reading.value === 'tired') condition.tired = true;
      else condition.effort = reading.value === 'easier' ? -1 : 1;
      break;
    case 'race':
      if (race.cancelled) break;
      race.distanceM ??= metresOf(`${reading.value.km} km`);
      race.date ??= reading.value.date;
  }
}

/** The wishes with the model's grounded readings added, or undefined if there are none. Code's own reading wins. */
export function withReadings(wishes: Wishes, readings: Reading[]): Wishes | undefined {
  const grounded = readings.filter((reading) => isGrounded(reading, wishes));
  if (grounded.length === 0) return undefined;
  const fuller = structuredClone(wishes);
  for (const reading of grounded) addReading(fuller, reading);
  return fuller;
}

/** Whether every constraint in `base` still holds in `refined`. Lists of things ruled out may grow. */
export function keepsConstraints(base: CoachMemory, refined: CoachMemory): boolean {
  const growing: (keyof CoachMemory)[] = ['freeDays', 'spare', 'avoid', 'temporary'];
  return (Object.keys(base) as (keyof CoachMemory)[]).every((field) => {
    const [was, is] = [base[field], refined[field]];
    if (!growing.includes(field) || !Array.isArray(was) || !Array.isArray(is))
      return isDeepStrictEqual(was, is);
    return was.every((item) => is.some((other) => isDeepStrictEqual(item, other)));
  });
}
