import type { BrainRequest } from '../request';

const OFFER = /[Ss]hall I (plan [^,?]+)/;
const AGREES =
  /^\W*(?:yes|yeah|yep|yup|sure|ok|okay|fine|please|go ahead|do (?:it|that)|sounds good)\b\D{0,20}$/i;

/**
 * After the coach has asked about a request, what the athlete may now mean, the fullest reading first: the request as
 * this message corrects it, so that its other constraints need not be typed again, and then the message alone.
 */
export function readingsOfAnswer({ text, turns = [] }: BrainRequest): string[] {
  const [request, question] = turns.slice(-2);
  if (request?.role !== 'user' || !question?.text.endsWith('?')) return [];
  const answer = (AGREES.test(text) ? OFFER.exec(question.text)?.[1] : undefined) ?? text;
  return [`${request.text}. I mean ${answer}`, answer];
}
