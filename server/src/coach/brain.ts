import { builtInReply } from './builtIn';
import type { ModelSettings } from './model/client';
import { replyWithModel } from './model/withModel';
import type { BrainReply, BrainRequest } from './request';

/** Rejects with `ModelUnavailableError` when a model is set and does not answer. */
export type Brain = (request: BrainRequest) => Promise<BrainReply>;

export function createBrain(model?: ModelSettings): Brain {
  if (model) return (request) => replyWithModel(request, model);
  return (request) => Promise.resolve({ ...builtInReply(request), source: 'built-in' });
}
