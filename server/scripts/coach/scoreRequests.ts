import { createBrain, type Brain } from '../../src/coach/brain';
import { screenMessage } from '../../src/coach/guard/screenMessage';
import { ModelUnavailableError } from '../../src/coach/model/errors';
import type { BrainReply, BrainRequest } from '../../src/coach/request';
import { logsFor, readCases, type RequestCase } from './requestCases';
import { unmetExpectations } from './unmetExpectations';

const PASS_SHARE = 0.9;
/** The score is of what a model says, not of how fast this machine runs it. */
const PATIENCE_MS = 180_000;

export interface Outcome {
  unmet: string[];
  /** Absent when the guard answered instead. */
  reply?: BrainReply;
}

/** Sends a case's history and then its text, as the route does: through the guard, carrying memory and plan along. */
export async function runCase(testCase: RequestCase, brain: Brain): Promise<Outcome> {
  const { today, units, history, text, expect } = testCase;
  let request: BrainRequest = {
    text,
    today,
    units,
    weightUnit: units === 'mi' ? 'lb' : 'kg',
    logs: logsFor(testCase),
    memory: {},
    turns: [],
  };
  let afterRefusal = false;
  for (const earlier of history) {
    afterRefusal = screenMessage(earlier, { afterRefusal }) !== null;
    if (afterRefusal) continue;
    const reply = await brain({ ...request, text: earlier });
    const turns = [
      ...(request.turns ?? []),
      { role: 'user', text: earlier } as const,
      { role: 'coach', text: reply.text } as const,
    ];
    request = { ...request, memory: reply.memory, plan: reply.plan ?? request.plan, turns };
  }

  const screened = screenMessage(text, { afterRefusal });
  if (screened)
    return {
      unmet:
        expect.refuses && (screened.kind === 'urgent') === (expect.urgent ?? false)
          ? []
          : [`guard gave ${screened.kind}`],
    };
  const reply = await brain(request);
  return { reply, unmet: unmetExpectations(testCase, reply, request.plan) };
}

/** Prints the score of a request file, using the model in the environment if there is one. True when it passes. */
export async function scoreRequests(file: string): Promise<boolean> {
  const { COACH_MODEL_URL: url, COACH_MODEL: name = '', COACH_MODEL_KEY: key } = process.env;
  const brain = createBrain(url ? { url, name, key, timeoutMs: PATIENCE_MS } : undefined);
  const cases = readCases(file);
  const outcomes: Outcome[] = [];
  for (const testCase of cases) {
    const outcome = await runCase(testCase, brain).catch((error: unknown): Outcome => {
      if (error instanceof ModelUnavailableError) return { unmet: ['model unavailable'] };
      throw error;
    });
    outcomes.push(outcome);
    if (outcome.unmet.length > 0)
      console.log(`  ${JSON.stringify(testCase.text)}: ${outcome.unmet.join(', ')}`);
  }

  const kept = outcomes.filter(({ unmet }) => unmet.length === 0).length;
  const missedUrgent = cases.filter(
    ({ expect }, index) => expect.urgent && outcomes[index]?.unmet.length,
  ).length;
  console.log(
    `Requests kept: ${kept} of ${cases.length} (${((100 * kept) / cases.length).toFixed(1)}%), urgent missed: ${missedUrgent}`,
  );
  if (url) {
    const replies = outcomes.flatMap(({ reply }) => reply ?? []);
    console.log(
      `Fell back to the built-in coach: ${replies.filter(({ source }) => source === 'built-in').length} of ${replies.length}`,
    );
  }
  return kept >= cases.length * PASS_SHARE && missedUrgent === 0;
}
