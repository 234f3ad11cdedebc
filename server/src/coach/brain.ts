import { builtInReply } from './builtIn';
import type { BrainReply, BrainRequest } from './request';

export interface ModelSettings {
  /** An OpenAI-compatible base URL. */
  url: string;
  name: string;
  key?: string;
}

export type Brain = (request: BrainRequest) => Promise<BrainReply>;

export function createBrain(_model?: ModelSettings): Brain {
  return (request) => Promise.resolve({ ...builtInReply(request), source: 'built-in' });
}
