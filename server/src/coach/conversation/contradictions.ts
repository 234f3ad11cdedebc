import type { BodyPart, Focus } from '@athlete/core/api/coachPlan';
import { findExercise } from '@athlete/core/exercises/names';
import { pluralize } from '@athlete/core/text';
import { describeMinutes } from '@athlete/core/units';
import { loadsPart } from '../planning/limits';
import { sessionsIn } from '../understanding/figures';
import type { Wishes } from '../understanding/understand';
import { anyOf } from '../understanding/wording';
import { equipmentPhrase, listOf } from '../phrases';

const PARTS_OF: Partial<Record<Focus, BodyPart[]>> = {
  legs: ['legs'],
  arms: ['arms'],
  upper: ['arms', 'chest', 'back'],
};

const NEVER_IN_A_ROW = anyOf(
  '(?:never|no|not|cant|dont)(?: on| train| run| want)* (?:consecutive days|back to back days|2 days (?:in a row|running))',
);
const INSISTS_ON_DAILY = anyOf(
  '(?:make sure i|must|(?:want|need|have) to|and|but) (?:train|workout|exercise) (?:every ?day|daily|every single day)',
);
const WEEKDAYS_ONLY =
  /^(?!.*\b(?:except|plus|if|apart|unless|actually|also)\b).*\b(?:weekday only|only (?:on )?weekday)\b/;
const ONLY_LIFTING =
  /^(?:(?:only|nothing but) (?:lifting|weights|strength)|(?:lifting|weights|strength) only)(?: ,)? (?:and|with|but) \d runs/;
const ONE_HALF_ONLY =
  /\b(?:upper body|lower body|legs) only\b(?!.*\b(?:then|day|plus|and)\b).*\b(?:legs?|upper|lower)\b/;

const BOTH_EFFORTS = /^(?!.*\b(?:not|than)\b).*\b(?:harder (?:\w+ ){1,3}easier|easier (?:\w+ ){1,3}harder)\b/;
const NEEDS_WEIGHTS =
  /^(?:barbell|dumbbell|kettlebell|cable|machine|bench press|deadlift|leg press|lat pulldown)/;

type Check = (wishes: Wishes) => string | undefined;

const whichOf = (clash: string): string => `${clash}. Which should it be?`;

const inAmount: Check = ({ text, time: { minutes, leastMinutes = 0 }, race }) => {
  if (minutes && leastMinutes > minutes)
    return whichOf(
      `Sessions can't both fit in ${describeMinutes(minutes)} and last at least ${describeMinutes(leastMinutes)}`,
    );
  if (BOTH_EFFORTS.test(text)) return whichOf('You asked for it both harder and easier');
  return race.isTooLong ? whichOf('That long run is over the limit that you gave for your runs') : undefined;
};

const inFrequency: Check = ({ text, counts, weekdays }) => {
  const sessions = sessionsIn(counts) ?? 0;
  if (sessions > (counts.mostDays ?? Infinity)) {
    const days = pluralize(counts.mostDays ?? 0, 'day');
    return `I plan one session a day, so ${sessions} sessions don't fit in ${days}. Shall I plan ${days}?`;
  }
  if (
    (counts.everyDay || Math.max(counts.days ?? 0, counts.runs ?? 0, counts.lifts ?? 0) > 4) &&
    NEVER_IN_A_ROW.test(text)
  )
    return 'With a rest after every session, at most four fit in a week. Shall I plan fewer days, or may some follow each other?';
  if (counts.everyDay && (counts.days ?? 7) < 7 && INSISTS_ON_DAILY.test(text))
    return whichOf(`You asked both for ${pluralize(sessions, 'day')} a week and for every day`);
  return WEEKDAYS_ONLY.test(text) && weekdays.on.includes('sat') && weekdays.on.length > 5
    ? whichOf('You asked for weekdays only, and also to train at the weekend')
    : undefined;
};

const inActivity: Check = ({ text, activities: { wanted, unwanted }, race, counts, span }) => {
  const asksToRun = race.distanceM ?? counts.runs ?? /\brunning (?:plan|program)/.test(text);
  if (unwanted.includes('run') && asksToRun && !span)
    return whichOf('You asked for a running plan and also for no running');
  if (counts.runs && ONLY_LIFTING.test(text)) return whichOf('You asked for only lifting and also for runs');
  return wanted.includes('cardio') && unwanted.includes('cardio') && /\bonly cardio|\bcardio only/.test(text)
    ? whichOf('You asked for only cardio and also for none')
    : undefined;
};

const inEquipment: Check = ({ equipment: { wantedWithout } }) =>
  wantedWithout.length > 0
    ? `That needs ${equipmentPhrase(wantedWithout)}, which you also ruled out. Shall I plan with body weight, or do you have some after all?`
    : undefined;

const inBody: Check = ({ text, body }) => {
  const [focus, ...otherFocus] = body.focus;
  const parts = focus && otherFocus.length === 0 ? PARTS_OF[focus] : undefined;
  if (
    parts?.every((part) => body.spare.includes(part)) &&
    /\b(?:day|workout|session)\b.*\b(?:but|without|no|doesnt)\b/.test(text)
  )
    return whichOf(`You asked both to train your ${listOf(parts)} and to leave them alone`);
  return body.focus.includes('upper') && body.focus.includes('legs') && ONE_HALF_ONLY.test(text)
    ? whichOf('You asked for one half of the body only, and also for the other')
    : undefined;
};

const inExercises: Check = ({ exercises, equipment, body }) => {
  for (const term of exercises.include) {
    if (exercises.avoid.includes(term)) return whichOf(`You asked both for and against the ${term}`);
    const exercise = findExercise(term);
    if (!exercise) continue;
    if (equipment.have?.length === 0 && NEEDS_WEIGHTS.test(term))
      return whichOf(
        `The ${exercise.name} needs ${equipmentPhrase(exercise.equipment)}, but you asked for no equipment`,
      );
    if (body.spare.includes('legs') && exercise.compound && loadsPart(exercise, 'legs'))
      return whichOf(`The ${exercise.name} works your legs, which you asked me to spare`);
  }
  return undefined;
};

/** The question to ask where a message wants two things that cannot both be had. Free days and dates are checked apart. */
export const contradictionIn: Check = (wishes) =>
  [inAmount, inFrequency, inActivity, inEquipment, inBody, inExercises]
    .map((check) => check(wishes))
    .find(Boolean);
