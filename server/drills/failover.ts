import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Conversation, Message, ServerFrame } from '@athlete/core/api/chat';
import { createClient } from '../test/client';
import { bodyOf } from '../test/club';
import { openSocket } from '../test/socket';
import { readMessages, say, until, withServers, type Drill } from './support';

const PAIRS = 10;
const MESSAGES_EACH = 50;

/** One member of a chat, who writes, listens, and on losing a server moves to the next and catches up. */
class Member {
  readonly received = new Map<number, Message>();
  readonly sent: string[] = [];
  reconnects = 0;
  #nextId = randomUUID();

  constructor(
    private readonly token: string,
    private readonly conversationId: string,
  ) {}

  async chat(urls: string[]): Promise<void> {
    for (const url of urls) {
      if (await this.#chatOn(url).catch(() => false)) return;
      this.reconnects++;
    }
    throw new Error('No server was left.');
  }

  async #chatOn(url: string): Promise<boolean> {
    const { token, conversationId, received, sent } = this;
    const socket = await openSocket(url, token);
    let lastInOrder = 0;
    while (received.has(lastInOrder + 1)) lastInOrder++;
    const missed = await readMessages(
      createClient(url, token),
      conversationId,
      received.get(lastInOrder)?.id,
    );
    for (const message of missed) received.set(message.seq, message);

    const sendNext = (): void => {
      if (sent.length < MESSAGES_EACH)
        socket.send({ type: 'message.send', id: this.#nextId, conversationId, text: 'Go' });
    };
    sendNext();
    while (received.size < 2 * MESSAGES_EACH || sent.length < MESSAGES_EACH) {
      const frame = (await socket.next()) as ServerFrame | undefined;
      if (frame?.type !== 'message.new') return false;
      received.set(frame.message.seq, frame.message);
      if (frame.message.id !== this.#nextId) continue;
      sent.push(this.#nextId);
      this.#nextId = randomUUID();
      sendNext();
    }
    socket.close();
    return true;
  }
}

export const failover: Drill = (postgres) =>
  withServers(postgres.url, async (start) => {
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const pairs: [Member, Member][] = [];
    for (let index = 0; index < PAIRS; index++) {
      const [one, other] = [await doomed.signIn(`one${index}`), await survivor.signIn(`other${index}`)];
      const { id } = bodyOf(await one.post('/conversations', { userId: other.id })) as Conversation;
      pairs.push([new Member(one.token, id), new Member(other.token, id)]);
    }

    const chats = pairs.flatMap(([one, other]) => [
      one.chat([doomed.url, survivor.url]),
      other.chat([survivor.url]),
    ]);
    await until('the chats to begin', () => pairs.some(([one]) => one.sent.length > MESSAGES_EACH / 3));
    await doomed.stop('SIGKILL');
    await Promise.all(chats);

    for (const [one, other] of pairs) {
      assert.equal(one.reconnects, 1);
      assert.deepEqual(one.received, other.received);
      assert.deepEqual(
        [...one.received.values()].map(({ id }) => id).sort(),
        [...one.sent, ...other.sent].sort(),
      );
    }
    say(
      `One of two servers killed: ${PAIRS} clients moved, and both sides hold all ${PAIRS * 2 * MESSAGES_EACH} messages, once each`,
    );
  });
