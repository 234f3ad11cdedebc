import type { CoachMemory } from '@athlete/core/api/coachPlan';
import { suggestAlternatives } from './answers/alternatives';
import { convert } from './answers/conversions';
import { describeExercise } from './answers/exerciseFacts';
import { findNote, type Found } from './answers/findNote';
import { answerWithNumbers, reviewIfRelevant } from './answers/nextSteps';
import { intentOf, type PlanIntent } from './conversation/intent';
import { makePlan, sessionsAhead } from './conversation/makePlan';
import { onDay } from './conversation/planText';
import { isEnoughToPlan, purposeOf, type Purpose } from './conversation/purpose';
import { stillTrue } from './conversation/remember';
import { asksForAnother, insteadOfUndo } from './conversation/secondThoughts';
import { changesPlan, describesTraining, some } from './conversation/signals';
import { readingsOfAnswer } from './conversation/unanswered';
import { paragraphs, sentences } from './phrases';
import { briefFor, type Brief } from './planning/brief';
import { describeSession } from './planning/changes';
import type { BrainRequest, Draft } from './request';
import { sessionsIn } from './understanding/figures';
import { understand, type Wishes } from './understanding/understand';
import { subjectWords } from './understanding/vocabulary';
import { anyOf, exactly } from './understanding/wording';

const OFFER =
  'I can plan a workout, a week or a race from 5 km to the marathon, adjust a plan when something comes up, give next steps from your logs and explain training terms. Try "3 days a week, 30 minutes, dumbbells" or "10k in 8 weeks".';
// The guard misses some hinted cries for help, and they mostly end here.
const CANNOT_ANSWER = `I can't help with that one. ${OFFER}\n\nFor anything about your health, please ask a doctor. If you are in danger or thinking of harming yourself, call your local emergency number now.`;

const NO_CHANGE_FOUND =
  'I didn\'t catch a change to the plan there. What would you like different? I understand things like "make it 3 days", "no Fridays", "30 minutes", "easier" and "swap the lunges".';

const WELL_DONE = 'Well done. Log it so that it counts towards your records, and ask me for the next step.';
const NEAREST_NOTE = 'I have no note on exactly that. This is the nearest:';

const GREETING = exactly(
  '(?:(?:hi|hello|hey|yo|hiya|howdy|good (?:morning|afternoon|evening)|morning|help|what can you do|who are you|how does this work|hows it going|how are you|coach|there)[ .,]*)+',
);
const THANKS =
  exactly(`(?:(?:thanks|thank you|thx|ty|ta|cheers|great|perfect|cool|nice|ok|okay|awesome|brilliant|got it|will do|(?:sounds|looks) (?:good|great)|love it|
  youre the best|bye|see you(?: tomorrow| later)?|coach|so much|a lot|mate)[ .,]*)+`);
const ACHIEVED = anyOf(
  'pb|pr|personal best|streak|(?:just|finally|i) (?:finished|completed|did|ran|hit|got)|smashed|crushed|nailed|chuffed|proud',
);
const FORGET = anyOf(
  'forget (?:everything|it all|all of that|what i (?:said|told you))|(?:reset|clear|wipe) (?:your|my|the) (?:memory|preferences)',
);
const WHAT_NEXT = /^whats? (?:should i do )?(?:next|now)[ .]*$/;
const TODAYS_SESSION =
  /^whats? (?:is |should i do |do i do |am i doing |do i have )?(?:on |up |my |the |planned |for |workout |session |plan )*(?:today(?: workout| session| run)?|next (?:workout|session|run))(?: \.)?$/;

/** Whether the built-in coach had nothing to offer. */
export const isStumped = ({ text }: Draft): boolean => text === CANNOT_ANSWER || text === NO_CHANGE_FOUND;

/** Whether a model's own answer would serve better. */
export const isUnsure = (draft: Draft): boolean => isStumped(draft) || draft.text.startsWith(NEAREST_NOTE);

function smallTalk(text: string, memory: CoachMemory): Draft | undefined {
  if (FORGET.test(text))
    return { text: "Done. I've forgotten your goal, schedule and equipment.", memory: {} };
  if (GREETING.test(text)) return { text: `Hello. ${OFFER}`, memory };
  if (THANKS.test(text))
    return { text: 'Any time. Tell me how it goes, and I will adjust from there.', memory };
  const advice = insteadOfUndo(text, memory);
  return advice ? { text: advice, memory } : undefined;
}

function nextSession(request: BrainRequest, text: string): Draft | undefined {
  const { plan, logs, today, units, memory } = request;
  const ahead = sessionsAhead(request);
  const [next] = ahead;
  // With no logs to go on, the next step is the plan's next session.
  if (!plan || !next || !(TODAYS_SESSION.test(text) || (!logs && WHAT_NEXT.test(text)))) return undefined;
  return {
    text: sentences(
      next.date !== today && 'Today is for rest.',
      `Next up ${onDay(next.date, today)}: ${describeSession(next, units)}.`,
      next.note,
    ),
    plan: { ...plan, startDate: today, sessions: ahead },
    memory,
  };
}

/** A message with all that has been made of it. */
interface Turn {
  wishes: Wishes;
  purpose: Purpose;
  hasPlan: boolean;
}

/** Whether the message is after sessions to do, even if it holds words such as "next" or "progress". */
function wantsSessions({ wishes, purpose, hasPlan }: Turn, intent: PlanIntent): boolean {
  const { text, race, counts, condition, time, body, weekdays, exercises } = wishes;
  if (intent === 'workout' && /\b(?:session|workout) today\b/.test(text)) return true;
  if (purpose.kind !== 'request') return false;
  const tellsOfChange = some(race.distanceM, condition.effort !== undefined && exercises.named.length === 0);
  return some(
    /\b(?:plan|program|programme|schedule|me a week|my (?:\w+ )?week)\b/.test(text),
    race.date ?? race.impossible,
    sessionsIn(counts),
    weekdays.off.length > 0 && !purpose.asked,
    body.sore,
    hasPlan && some(weekdays.longRunDay, condition.missed, condition.tired, tellsOfChange && !purpose.asked),
    intent === 'workout' && some(time.minutes, body.focus),
  );
}

/** An answer that code works out: a sum, a next step, or a fact of the catalogue. */
function workedAnswer({ wishes, purpose, hasPlan }: Turn, brief: Brief): string | undefined {
  const isOpen =
    purpose.kind !== 'request' || (!hasPlan && !/\b(?:workout|session|day|week)s?\b/.test(wishes.text));
  return (
    convert(wishes, brief) ??
    answerWithNumbers(wishes, brief, isOpen) ??
    describeExercise(wishes) ??
    (hasPlan ? undefined : suggestAlternatives(wishes, brief))
  );
}

/** The note that fits, with the athlete's own figures where they ask about themselves. */
function notedAnswer({ wishes, purpose, hasPlan }: Turn, brief: Brief, note?: Found): string | undefined {
  const answer = note?.fits ? note.answer : undefined;
  if (purpose.kind === 'question' || purpose.asked)
    return (
      (isEnoughToPlan(wishes, purpose.asked) ? undefined : reviewIfRelevant(wishes, brief, answer)) ?? answer
    );
  // A remark on a plan is not a question about whatever word it holds.
  return !hasPlan || subjectWords(wishes.text).length < 2 ? answer : undefined;
}

function lastResort({ wishes, purpose, hasPlan }: Turn, note?: Found): string {
  const isQuestion = purpose.kind === 'question';
  if (note && (isQuestion || !hasPlan)) return paragraphs(NEAREST_NOTE, note.answer);
  if (isQuestion) return CANNOT_ANSWER;
  if (ACHIEVED.test(wishes.text) && some(describesTraining(wishes), wishes.race.distanceM)) return WELL_DONE;
  return hasPlan ? NO_CHANGE_FOUND : CANNOT_ANSWER;
}

/** The built-in coach's reply to what has been read from a message. A model may have told its `knownIntent`. */
export function replyTo(asked: BrainRequest, wishes: Wishes, knownIntent?: PlanIntent): Draft {
  const request = { ...asked, memory: stillTrue(asked.memory, asked.today) };
  const { memory } = request;
  if (knownIntent) return makePlan(request, wishes, knownIntent);
  const ready = smallTalk(wishes.text, memory) ?? nextSession(request, wishes.text);
  if (ready) return ready;

  const hasPlan = sessionsAhead(request).length > 0;
  if (hasPlan && memory.workout && asksForAnother(wishes)) return makePlan(request, wishes, 'adjust');
  const purpose = purposeOf(wishes, request.text, hasPlan);
  const turn = { wishes, purpose, hasPlan };
  const intent = intentOf(wishes, !hasPlan ? 'none' : memory.workout ? 'workout' : 'plan');
  if (intent && wantsSessions(turn, intent)) return makePlan(request, wishes, intent);

  const brief = briefFor(request, { ...memory, ...wishes.facts });
  const worked = workedAnswer(turn, brief);
  if (worked) return { text: worked, memory };
  if (intent && purpose.kind === 'request') return makePlan(request, wishes, intent);

  const note = findNote(wishes.text, purpose.asked);
  const noted = notedAnswer(turn, brief, note);
  if (noted) return { text: noted, memory };
  const editsPlan =
    hasPlan &&
    intent === 'adjust' &&
    some(changesPlan(wishes), wishes.exercises.include) &&
    !/\b(?:why|what|how)\b/.test(purpose.asked);
  if (intent && (editsPlan || isEnoughToPlan(wishes, purpose.asked)))
    return makePlan(request, wishes, intent);
  return { text: lastResort(turn, note), memory };
}

/** What the message says. An answer to the coach's own question is read along with the request that it settles. */
export function wishesIn(request: BrainRequest): Wishes {
  for (const text of readingsOfAnswer(request)) {
    const wishes = understand({ ...request, text });
    if (replyTo(request, wishes).plan) return wishes;
  }
  return understand(request);
}

/** The coach that needs no model. */
export function builtInReply(request: BrainRequest): Draft {
  return replyTo(request, wishesIn(request));
}
