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
