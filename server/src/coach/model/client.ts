import * as z from 'zod';
import { answerSchema, type Answer } from './answer';
import { ModelUnavailableError } from './errors';
import type { ChatMessage } from './prompt';

export interface ModelSettings {
  /** An OpenAI-compatible base URL. */
  url: string;
  name: string;
  key?: string;
  timeoutMs?: number;
}

const TIMEOUT_MS = 35_000;
const MAX_TOKENS = 350;
// Servers that turn a schema into a grammar take few regular expressions, and the answer is validated here anyway.
const ANSWER_FORMAT = {
  type: 'json_schema',
  json_schema: {
    name: 'answer',
    schema: z.toJSONSchema(answerSchema, { override: ({ jsonSchema }) => delete jsonSchema.pattern }),
  },
} as const;
/** The model is up but will not take this request, so trying again would not help. */
const REFUSED_STATUSES = [400, 413, 422];

/** The model's answer, or undefined where it is cut off or not what was asked for. */
export async function askModel(
  settings: ModelSettings,
  messages: ChatMessage[],
): Promise<Answer | undefined> {
  // A server with no model never loads the library.
  const { OpenAI, APIError } = await import('openai');
  const client = new OpenAI({
    baseURL: settings.url,
    // Left unset, these would be filled from OPENAI_* variables and sent to whatever address the operator chose.
    apiKey: settings.key ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
  });

  try {
    const completion = await client.chat.completions.create(
      {
        model: settings.name,
        messages,
        response_format: ANSWER_FORMAT,
        max_completion_tokens: MAX_TOKENS,
      },
      // Unlike the library's own timeout, a signal also covers a body that never ends.
      { signal: AbortSignal.timeout(settings.timeoutMs ?? TIMEOUT_MS) },
    );
    const choice = (completion as Partial<typeof completion> | null)?.choices?.[0];
    if (choice?.finish_reason !== 'stop') return undefined;
    return answerSchema.safeParse(JSON.parse(choice.message?.content ?? '')).data;
  } catch (error) {
    if (
      error instanceof SyntaxError ||
      (error instanceof APIError && REFUSED_STATUSES.includes(Number(error.status)))
    )
      return undefined;
    throw new ModelUnavailableError("The coach's model did not answer.", { cause: error });
  }
}
