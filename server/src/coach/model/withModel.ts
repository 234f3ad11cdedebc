import { isUnsure, replyTo, wishesIn } from '../builtIn';
import { paragraphs } from '../phrases';
import { givesMedicalAdvice } from '../guard/modelOutput';
import type { BrainReply, BrainRequest, Draft } from '../request';
import { normalise } from '../understanding/normalise';
import type { Wishes } from '../understanding/understand';
import type { Answer } from './answer';
import { askModel, type ModelSettings } from './client';
import { promptFor } from './prompt';
import { keepsConstraints, quotesTruly, withReadings } from './readings';

const LONGEST_LEAD_IN = 240;
const MARKUP_OR_LINK = /[*#`{}<>|]|\]\(|https?:|www\.|^\s*-\s/m;
// "1" is left alone: normalised, it is also the "one" of "a good one".
const QUANTITY = /\b(?!1\b(?![.:]\d| (?:km|mile|kg|lb|min)))\d+(?:[.:]\d+)?/g;

/** Plain, harmless prose that says something of its own and holds no number but the athlete's. */
function isFitToShow(reply: string, { text }: Wishes): boolean {
  const words = normalise(reply);
  const theirs: string[] = text.match(QUANTITY) ?? [];
  return (
    words.split(' ').length >= 3 &&
    !text.includes(words) &&
    !MARKUP_OR_LINK.test(reply) &&
    (words.match(QUANTITY) ?? []).every((quantity) => theirs.includes(quantity)) &&
    !givesMedicalAdvice(reply)
  );
}

/** The built-in draft, or a better one where the model read something that code could not. */
function refine(request: BrainRequest, wishes: Wishes, base: Draft, { kind, readings }: Answer): Draft {
  if (kind === 'question' || kind === 'off_topic') return base;
  const fuller = withReadings(wishes, readings);
  if (isUnsure(base)) return fuller ? replyTo(request, fuller, kind) : base;
  if (!fuller || !base.plan) return base;

  const refined = replyTo(request, fuller);
  const isSameKind =
    (refined.plan?.sessions.length === 1) === (base.plan.sessions.length === 1) &&
    !refined.changes === !base.changes;
  return refined.plan && isSameKind && keepsConstraints(base.memory, refined.memory) ? refined : base;
}

/**
 * The built-in coach answers first, and the model may only add to that: words that lead in, constraints that code
 * missed, or an answer where there was none. So however weak the model is, the athlete loses nothing by it.
 */
export async function replyWithModel(request: BrainRequest, settings: ModelSettings): Promise<BrainReply> {
  const wishes = wishesIn(request);
  const base = replyTo(request, wishes);
  const fallback: BrainReply = { ...base, source: 'built-in' };

  const answer = await askModel(settings, promptFor(request, !isUnsure(base)));
  if (!answer || answer.kind === 'off_topic' || !isFitToShow(answer.reply, wishes)) return fallback;
  if (!quotesTruly(answer.readings, wishes)) return fallback;
  const draft = refine(request, wishes, base, answer);
  // A model that takes a plan for a question, or promises a plan that there isn't, has not followed.
  if ((answer.kind !== 'question') !== (draft.plan !== undefined)) return fallback;
  if (isUnsure(draft)) return { ...draft, text: answer.reply, source: 'model' };
  if (answer.reply.length > LONGEST_LEAD_IN) return draft === base ? fallback : { ...draft, source: 'model' };
  return { ...draft, text: paragraphs(answer.reply, draft.text), source: 'model' };
}
