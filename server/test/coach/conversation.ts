import { builtInReply } from '../../src/coach/builtIn';
import type { BrainRequest, Draft } from '../../src/coach/request';

/** On Wednesday 6 January 2027 unless told otherwise. */
export function aRequest(text: string, overrides: Partial<BrainRequest> = {}): BrainRequest {
  return { text, today: '2027-01-06', units: 'km', weightUnit: 'kg', memory: {}, ...overrides };
}

/** The built-in coach's reply to `text`, sent after `earlier`. */
export function followUp(earlier: Draft, text: string, overrides: Partial<BrainRequest> = {}): Draft {
  return builtInReply(aRequest(text, { memory: earlier.memory, plan: earlier.plan, ...overrides }));
}

export const ask = (text: string, overrides: Partial<BrainRequest> = {}): Draft =>
  builtInReply(aRequest(text, overrides));

/** The reply to each of `messages`, with the memory, plan and turns carried along as the route carries them. */
export function converse(messages: string[], overrides: Partial<BrainRequest> = {}): Draft[] {
  let request = aRequest('', overrides);
  return messages.map((text) => {
    const reply = builtInReply({ ...request, text });
    request = {
      ...request,
      memory: reply.memory,
      plan: reply.plan ?? request.plan,
      turns: [...(request.turns ?? []), { role: 'user', text }, { role: 'coach', text: reply.text }],
    };
    return reply;
  });
}
