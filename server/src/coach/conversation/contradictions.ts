import type { BodyPart, Focus } from '@athlete/core/api/coachPlan';
import { findExercise } from '@athlete/core/exercises/names';
import { describeMinutes } from '@athlete/core/units';
import { loadsPart } from '../planning/limits';
import type { Wishes } from '../understanding/understand';
import { equipmentPhrase, listOf } from '../phrases';

const PARTS_OF: Partial<Record<Focus, BodyPart[]>> = {
  legs: ['legs'],
  arms: ['arms'],
  upper: ['arms', 'chest', 'back'],
};

/** The question to ask where a message wants two things that cannot both be had. Days and dates are checked apart. */
export function contradictionIn(wishes: Wishes): string | undefined {
  const { text, time, equipment, exercises, activities, race, counts, body } = wishes;
  if (time.minutes && time.leastMinutes && time.leastMinutes > time.minutes) {
    return `Sessions can't both fit in ${describeMinutes(time.minutes)} and last at least ${describeMinutes(time.leastMinutes)}. Which should it be?`;
  }
  if (
    /\b(?:harder (?:\w+ ){1,3}easier|easier (?:\w+ ){1,3}harder)\b/.test(text) &&
    !/\b(?:not|than)\b/.test(text)
  )
    return 'You asked for it both harder and easier. Which should it be?';
  if (race.isTooLong)
    return 'That long run is over the limit that you gave for your runs. Which should it be?';
  const sessions = counts.days ?? (counts.runs ?? 0) + (counts.lifts ?? 0);
  if (sessions > (counts.mostDays ?? Infinity)) {
    return `I plan one session a day, so ${sessions} sessions don't fit in ${counts.mostDays} days. Shall I plan ${counts.mostDays} days?`;
  }
  if (
    activities.unwanted.includes('run') &&
    (race.distanceM ?? counts.runs ?? /\brunning (?:plan|program)/.test(text)) &&
    !wishes.span
  ) {
    return 'You asked for a running plan and also for no running. Which should it be?';
  }
  if (equipment.wantedWithout.length > 0) {
    return `That needs ${equipmentPhrase(equipment.wantedWithout)}, which you also ruled out. Shall I plan with body weight, or do you have some after all?`;
  }
  const [focus, ...otherFocus] = body.focus;
  const parts = focus && otherFocus.length === 0 ? PARTS_OF[focus] : undefined;
  if (
    parts?.every((part) => body.spare.includes(part)) &&
    /\b(?:day|workout|session)\b.*\b(?:but|without|no)\b/.test(text)
  )
    return `You asked both to train your ${listOf(parts)} and to leave them alone. Which should it be?`;
  for (const term of exercises.include) {
    const exercise = findExercise(term);
    if (exercises.avoid.includes(term))
      return `You asked both for and against the ${term}. Which should it be?`;
    if (
      equipment.have?.length === 0 &&
      /^(?:barbell|dumbbell|kettlebell|cable|machine|bench press|deadlift|leg press|lat pulldown)/.test(
        term,
      ) &&
      exercise
    ) {
      return `The ${exercise.name} needs ${equipmentPhrase(exercise.equipment)}, but you asked for no equipment. Which should it be?`;
    }
    const spared =
      exercise &&
      body.spare.find((part) => part === 'legs' && loadsPart(exercise, part) && exercise.compound);
    if (spared)
      return `The ${exercise.name} works your ${spared}, which you asked me to spare. Which should it be?`;
  }
  return undefined;
}
