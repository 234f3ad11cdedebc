import { suggestAlternatives } from './answers/alternatives';
import { findNote } from './answers/findNote';
import { answerWithNumbers } from './answers/nextSteps';
import { intentOf, isQuestion, setsLimits, shapesAWeek, type PlanIntent } from './conversation/intent';
import { makePlan, sessionsAhead } from './conversation/makePlan';
import { onDay } from './conversation/planText';
import { stillTrue } from './conversation/remember';
import { briefFor } from './planning/brief';
import { describeSession } from './planning/changes';
import type { BrainRequest, Draft } from './request';
import { understand, type Wishes } from './understanding/understand';
import { anyOf } from './understanding/wording';

const OFFER =
  'I can plan a workout, a week or a race from 5 km to the marathon, adjust a plan when something comes up, give next steps from your logs and explain training terms. Try "3 days a week, 30 minutes, dumbbells" or "10k in 8 weeks".';
// The guard misses some hinted cries for help, and they mostly end here.
const CANNOT_ANSWER = `I can't help with that one. ${OFFER}\n\nFor anything about your health, please ask a doctor. If you are in danger or thinking of harming yourself, call your local emergency number now.`;

const NO_CHANGE_FOUND =
  'I didn\'t catch a change to the plan there. What would you like different? I understand things like "make it 3 days", "no Fridays", "30 minutes", "easier" and "swap the lunges".';

const GREETING =
  /^(?:hi|hello|hey|yo|hiya|good \w+|help|what can you do|who are you|how does this work)(?: coach| there)?[ .,]*$/;
const THANKS =
  /^(?:(?:thanks|thank you|thx|ty|cheers|great|perfect|cool|nice|ok|okay|awesome|got it|(?:sounds|looks) (?:good|great)|love it|coach|so much|a lot|mate)[ .,]*)+$/;
const ABOUT_TRAINING = anyOf(
  'exercises?|workouts?|train|training|routine|plan|program|strengthen|prepare|ready|sessions?|it',
);
const FORGET = anyOf(
  'forget (?:everything|it all|all of that|what i (?:said|told you))|(?:reset|clear|wipe) (?:your|my|the) (?:memory|preferences)',
);
const WHAT_NEXT = /^whats? (?:should i do )?(?:next|now)[ .]*$/;
const TODAYS_SESSION =
  /^whats? (?:is |should i do |do i do |am i doing |do i have )?(?:on |up |my |the |planned |for |workout |session |plan )*(?:today(?: workout| session| run)?|next (?:workout|session|run))(?: \.)?$/;

/** Whether the built-in coach had nothing to offer. */
export const isStumped = ({ text }: Draft): boolean => text === CANNOT_ANSWER || text === NO_CHANGE_FOUND;

/** The built-in coach's reply to what has been read from a message. A model may have told its `knownIntent`. */
export function replyTo(asked: BrainRequest, wishes: Wishes, knownIntent?: PlanIntent): Draft {
  const request = { ...asked, memory: stillTrue(asked.memory, asked.today) };
  const { memory, today, units, plan } = request;
  const { text } = wishes;
  if (knownIntent) return makePlan(request, wishes, knownIntent);
  if (FORGET.test(text))
    return { text: "Done. I've forgotten your goal, schedule and equipment.", memory: {} };
  if (GREETING.test(text)) return { text: `Hello. ${OFFER}`, memory };

  if (THANKS.test(text))
    return { text: 'Any time. Tell me how it goes, and I will adjust from there.', memory };

  const ahead = sessionsAhead(request);
  const [next] = ahead;
  // With no logs to go on, the next step is the plan's next session.
  if (plan && next && (TODAYS_SESSION.test(text) || (!request.logs && WHAT_NEXT.test(text)))) {
    const rest = next.date === today ? '' : 'Today is for rest. ';
    return {
      text: `${rest}Next up ${onDay(next.date, today)}: ${describeSession(next, units)}. ${next.note ?? ''}`.trim(),
      plan: { ...plan, startDate: today, sessions: ahead },
      memory,
    };
  }

  const intent = intentOf(wishes, !next ? 'none' : memory.workout ? 'workout' : 'plan');
  const asks = isQuestion(wishes, request.text);
  const { date, impossible } = wishes.race;
  const wantsPlan =
    /\b(?:plan|program|programme|schedule)\b/.test(text) ||
    (!asks &&
      shapesAWeek(wishes) &&
      (date ?? impossible ?? wishes.counts.days ?? wishes.counts.runs) !== undefined);
  const hasNews = next !== undefined && (wishes.condition.missed || wishes.condition.tired);
  const wantsWorkout =
    intent === 'workout' &&
    (asks
      ? /\b(?:session|workout) today\b/.test(text)
      : wishes.time.minutes !== undefined || wishes.body.focus.length > 0);
  if (!wantsPlan && !hasNews && !wantsWorkout) {
    const brief = briefFor(request, { ...memory, ...wishes.facts });
    const answer =
      answerWithNumbers(wishes, brief) ?? (next ? undefined : suggestAlternatives(wishes, brief));
    if (answer) return { text: answer, memory };
  }
  const editsPlan =
    intent === 'adjust' &&
    next !== undefined &&
    /\b(?:can|could)\b|\bplan\b/.test(text) &&
    (setsLimits(wishes) || shapesAWeek(wishes));
  const note = (asks && !editsPlan && !wantsWorkout) || intent === 'other' ? findNote(text) : undefined;
  if (note) return { text: note, memory };
  if (
    intent === 'other' ||
    (asks &&
      !(next && intent === 'adjust') &&
      !ABOUT_TRAINING.test(text) &&
      !setsLimits(wishes) &&
      !shapesAWeek(wishes))
  ) {
    return { text: next && !asks ? NO_CHANGE_FOUND : CANNOT_ANSWER, memory };
  }
  return makePlan(request, wishes, intent);
}

/** The coach that needs no model. */
export function builtInReply(request: BrainRequest): Draft {
  return replyTo(request, understand(request));
}
