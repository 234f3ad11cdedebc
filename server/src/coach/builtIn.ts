import { suggestAlternatives } from './answers/alternatives';
import { findNote } from './answers/findNote';
import { answerWithNumbers } from './answers/nextSteps';
import { intentOf, isQuestion, shapesAWeek } from './conversation/intent';
import { makePlan, sessionsAhead } from './conversation/makePlan';
import { onDay } from './conversation/planText';
import { stillTrue } from './conversation/remember';
import { briefFor } from './planning/brief';
import { describeSession } from './planning/changes';
import type { BrainRequest, Draft } from './request';
import { understand, type Wishes } from './understanding/understand';
import { anyOf, startsWith } from './understanding/wording';

const OFFER =
  'I can plan a workout, a week or a race from 5 km to the marathon, adjust a plan when something comes up, give next steps from your logs and explain training terms. Try "3 days a week, 30 minutes, dumbbells" or "10k in 8 weeks".';
export const CANNOT_ANSWER = `I can't help with that one. ${OFFER}`;

const GREETING = startsWith(
  '(?:hi|hello|hey|yo|hiya|good morning|good evening|help|what can you do|who are you|what do you do|how does this work)(?: \\w+)?(?: [.,])?$',
);
const THANKS = startsWith(
  '(?:thanks|thank you|thx|ty|cheers|great|perfect|cool|nice|ok|okay|awesome|got it|sounds good|looks good|love it)(?: [,.])?(?: \\w+){0,2}(?: [.,])?$',
);
const FORGET = anyOf(
  'forget (?:everything|it all|all of that|what i (?:said|told you))|(?:reset|clear|wipe) (?:your|my|the) (?:memory|preferences)',
);
const TODAYS_SESSION =
  /^whats? (?:is |should i do |do i do |am i doing |do i have )?(?:on |up |my |the |planned |for |workout |session |plan )*today(?: workout| session| run)?(?: \.)?$/;

/** The built-in coach's reply to what has been read from a message. */
export function replyTo(asked: BrainRequest, wishes: Wishes): Draft {
  const request = { ...asked, memory: stillTrue(asked.memory, asked.today) };
  const { memory, today, units, plan } = request;
  const { text } = wishes;
  if (FORGET.test(text))
    return { text: "Done. I've forgotten your goal, schedule and equipment.", memory: {} };
  if (GREETING.test(text)) return { text: `Hello. ${OFFER}`, memory };

  const ahead = sessionsAhead(request);
  const [next] = ahead;
  if (plan && next && TODAYS_SESSION.test(text)) {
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
  if (!wantsPlan) {
    const brief = briefFor(request, { ...memory, ...wishes.facts });
    const answer =
      answerWithNumbers(wishes, brief) ?? (next ? undefined : suggestAlternatives(wishes, brief));
    if (answer) return { text: answer, memory };
  }
  const note = asks || intent === 'other' ? findNote(text) : undefined;
  if (note) return { text: note, memory };
  if (
    intent === 'other' ||
    (asks &&
      !/\b(?:exercises?|workouts?|train|training|routine|plan|program|strengthen|prepare|ready)\b/.test(text))
  ) {
    return {
      text: THANKS.test(text)
        ? 'Any time. Tell me how it goes, and I will adjust from there.'
        : CANNOT_ANSWER,
      memory,
    };
  }
  return makePlan(request, wishes, intent);
}

/** The coach that needs no model. */
export function builtInReply(request: BrainRequest): Draft {
  return replyTo(request, understand(request));
}
