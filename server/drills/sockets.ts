import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Conversation, ServerFrame } from '@athlete/core/api/chat';
import { pino } from 'pino';
import { WebSocket } from 'ws';
import { summarize } from '../../bench/support/measure';
import { memoryMbOf } from '../../bench/support/server';
import { startSession } from '../src/accounts/sessions';
import { openDatabase } from '../src/db/open';
import { transaction } from '../src/db/transaction';
import { readSettings, type Environment } from '../src/settings';
import { createClient } from '../test/client';
import { bodyOf } from '../test/club';
import { socketAddress } from '../test/socket';
import { engines, say, until, withServers, type Drill } from './support';

const SOCKETS = 5_000;
const CONVERSATIONS = 500;
const PER_SECOND = 200;
const WARM_UP = 2 * PER_SECOND;
const MESSAGES = 10 * PER_SECOND;
const TARGET_P99_MS = 50;

async function addAthletes(env: Environment): Promise<{ id: string; token: string }[]> {
  const db = await openDatabase(readSettings(env, true), pino());
  return transaction(db, async (trx) => {
    const athletes = [];
    for (let index = 0; index < SOCKETS; index++) {
      const [id, handle] = [randomUUID(), `athlete${index}`];
      await trx
        .insertInto('users')
        .values({ id, handle, handleKey: handle, displayName: handle, createdAt: 0 })
        .execute();
      athletes.push({ id, token: await startSession(trx, id, 0) });
    }
    return athletes;
  }).finally(() => db.destroy());
}

async function measureDelivery(url: string, athletes: { id: string; token: string }[]): Promise<number[]> {
  const sentAt = new Map<string, number>();
  const delays: number[] = [];
  const senders: { socket: WebSocket; conversationId: string }[] = [];

  for (const [index, { id, token }] of athletes.entries()) {
    const socket = new WebSocket(socketAddress(url, token));
    socket.on('message', (data: Buffer) => {
      const frame = JSON.parse(data.toString()) as ServerFrame;
      if (frame.type !== 'message.new' || frame.message.senderId === id) return;
      delays.push(performance.now() - (sentAt.get(frame.message.id) ?? NaN));
    });
    await once(socket, 'open');
    if (index >= CONVERSATIONS) continue;
    const reply = await createClient(url, token).post('/conversations', {
      userId: athletes.at(-1 - index)?.id,
    });
    senders.push({ socket, conversationId: (bodyOf(reply) as Conversation).id });
  }

  // Messages leave on schedule whether or not earlier ones have arrived.
  const start = performance.now();
  for (let index = 0; index < WARM_UP + MESSAGES; index++) {
    const early = start + (index * 1_000) / PER_SECOND - performance.now();
    if (early > 0) await setTimeout(early);
    const [id, sender] = [randomUUID(), senders[index % senders.length]];
    sentAt.set(id, performance.now());
    sender?.socket.send(
      JSON.stringify({ type: 'message.send', id, conversationId: sender.conversationId, text: 'Go' }),
    );
  }
  await until('every message', () => delays.length === WARM_UP + MESSAGES);
  return delays.slice(WARM_UP);
}

export const sockets: Drill = async (postgres) => {
  const slow: string[] = [];
  for (const [engine, url] of engines(postgres)) {
    await withServers(url, async (start, env) => {
      const athletes = await addAthletes(env);
      const server = await start();
      const { medianMs, p99Ms } = summarize(await measureDelivery(server.url, athletes));
      const figures = `median ${medianMs.toFixed(1)} ms, p99 ${p99Ms.toFixed(1)} ms, ${memoryMbOf(server.pid).toFixed(0)} MB`;
      say(`${engine}, ${SOCKETS} sockets, ${PER_SECOND} messages a second: ${figures}`);
      if (p99Ms >= TARGET_P99_MS) slow.push(engine);
    });
  }
  if (slow.length > 0) throw new Error(`The p99 on ${slow.join(' and ')} is over ${TARGET_P99_MS} ms.`);
};
