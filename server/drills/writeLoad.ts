import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Conversation, ServerFrame } from '@athlete/core/api/chat';
import { createClient, type TestAthlete } from '../test/client';
import { bodyOf } from '../test/club';
import type { ServerProcess } from '../test/process';
import { openSocket } from '../test/socket';
import { aRun, aWorkout, steadyRoute } from '../test/training';
import { readMessages, readPages } from './support';

const KINDS = ['workouts', 'runs', 'messages'] as const;
type Kind = (typeof KINDS)[number];

/** Saves workouts, runs and messages side by side. As the phone does, it repeats an unanswered write under the same id. */
export class WriteLoad {
  /** The messages of the errors that the server answered with. */
  readonly refusals = new Set<string>();
  readonly #acknowledged: Record<Kind, string[]> = { workouts: [], runs: [], messages: [] };
  readonly #next: Record<Kind, string> = {
    workouts: randomUUID(),
    runs: randomUUID(),
    messages: randomUUID(),
  };

  private constructor(
    readonly athlete: TestAthlete,
    private readonly conversationId: string,
  ) {}

  static async prepare(server: ServerProcess): Promise<WriteLoad> {
    const [athlete, partner] = [await server.signIn('writer'), await server.signIn('partner')];
    const conversation = bodyOf(await athlete.post('/conversations', { userId: partner.id })) as Conversation;
    return new WriteLoad(athlete, conversation.id);
  }

  get count(): number {
    return KINDS.reduce((sum, kind) => sum + this.#acknowledged[kind].length, 0);
  }

  /** Writes until each kind has failed once or been written `limit` times. */
  async run(url: string, limit = 5_000): Promise<void> {
    const client = createClient(url, this.athlete.token);
    const socket = await openSocket(url, this.athlete.token).catch(() => undefined);
    const run = aRun({ route: steadyRoute(300) });

    const write = async (kind: Kind, id: string): Promise<boolean> => {
      if (kind === 'messages') {
        const frame = (await socket?.say(this.conversationId, `Message ${id}`, id)) as
          ServerFrame | undefined;
        if (frame?.type === 'error') this.refusals.add(`${frame.code}: ${frame.message}`);
        return frame?.type === 'message.new' && frame.message.id === id;
      }
      const reply = await client
        .put(`/${kind}/${id}`, kind === 'runs' ? run : aWorkout())
        .catch(() => undefined);
      const error = (reply?.body as { error?: { code: string; message: string } } | undefined)?.error;
      if (error) this.refusals.add(`${error.code}: ${error.message}`);
      return reply !== undefined && !error;
    };

    await Promise.all(
      KINDS.map(async (kind) => {
        for (let count = 0; count < limit && (await write(kind, this.#next[kind])); count++) {
          this.#acknowledged[kind].push(this.#next[kind]);
          this.#next[kind] = randomUUID();
        }
      }),
    );
    socket?.close();
  }

  /** Checks that what is stored is exactly what was acknowledged, once each, and says how much that is. */
  async verify(url: string): Promise<string> {
    const before = this.count;
    await this.run(url, 1);
    assert.equal(this.count, before + KINDS.length, 'Every kind of write works again');
    const client = createClient(url, this.athlete.token);
    for (const kind of KINDS) {
      const stored = await (kind === 'messages'
        ? readMessages(client, this.conversationId)
        : readPages<{ id: string }>(client, `/${kind}`));
      assert.deepEqual(stored.map(({ id }) => id).sort(), this.#acknowledged[kind].toSorted(), kind);
    }
    return `${KINDS.map((kind) => `${this.#acknowledged[kind].length} ${kind}`).join(', ')} acknowledged, each stored once`;
  }
}
