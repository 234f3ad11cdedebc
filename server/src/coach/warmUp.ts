import { setTimeout as sleep } from 'node:timers/promises';
import { builtInReply } from './builtIn';
import { screenMessage } from './guard/screenMessage';
import type { BrainRequest } from './request';

/** One conversation that passes through every reader and each kind of session. */
const REHEARSAL = [
  'whats a tempo run?',
  'gimme a killer leg day with 25 lb dumbbells, 40 min, no burpees',
  'i squat 100kg x 5 and run 20 km a week, 5k pb is 25:00. 2 runs and 2 lifts a week, gym, mondays are out',
  'half marathon on April 18, sub 2, long run on sunday, I work fridays',
  'my legs are sore and im travelling this week, make it 3 days',
];
/** V8 interprets a pattern on its first use and compiles it on the second. */
const ROUNDS = 2;

/**
 * Compiles the coach's patterns before an athlete has to wait for them. Requests are served between the steps, and the
 * process may exit between them.
 */
export async function warmUpCoach(): Promise<void> {
  for (let round = 0; round < ROUNDS; round++) {
    let request: BrainRequest = { text: '', today: '2027-01-06', units: 'km', weightUnit: 'kg', memory: {} };
    for (const text of REHEARSAL) {
      await sleep(10, undefined, { ref: false });
      screenMessage(text);
      await sleep(10, undefined, { ref: false });
      const { memory, plan } = builtInReply({ ...request, text });
      request = { ...request, memory, plan };
    }
  }
}
