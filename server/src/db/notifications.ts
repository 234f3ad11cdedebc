import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from './postgres';
import type { Db } from './tables';
import { transaction } from './transaction';

/** The name of a kind of notification, typed by what it carries. */
export type Topic<Payload> = string & { readonly payload?: Payload };

/** This process may have missed notifications, so whatever relies on them must look again. */
export const notificationsMissed: Topic<null> = 'notificationsMissed';

type Announce = <Payload>(topic: Topic<Payload>, payload: Payload) => void;

export interface Notifications {
  /**
   * Tells the subscribers in every process. Call it after the commit, and send ids rather than content:
   * PostgreSQL carries 8,000 bytes at most.
   */
  publish<Payload>(topic: Topic<Payload>, payload: Payload): Promise<void>;
  /** A transaction whose announcements are published if and when it commits, even if this process then dies. */
  transaction<Result>(work: (trx: Db, announce: Announce) => Promise<Result>): Promise<Result>;
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void | Promise<void>): void;
  close(): Promise<void>;
}

interface Envelope {
  sender: string;
  topic: string;
  payload: unknown;
}

const CHANNEL = 'athlete';
const RECONNECT_MS = 500;

/** Keeps one connection listening until the returned function is called. */
async function listen(
  url: string,
  receive: (envelope: Envelope) => void,
  onReconnect: () => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    client = new pg.Client(connectionOptions(url));
    // Every failure is followed by 'end'.
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && receive(JSON.parse(payload) as Envelope));
    client.once('end', () => {
      if (!closed)
        retry = setTimeout(() => void connect().then(onReconnect, () => client.end()), RECONNECT_MS).unref();
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await connect();
  return async () => {
    closed = true;
    clearTimeout(retry);
    await client.end();
  };
}

/** Notifications stay inside the process on SQLite, and cross processes by LISTEN/NOTIFY on PostgreSQL. */
export async function openNotifications(
  db: Db,
  url: string | undefined,
  log: Logger,
): Promise<Notifications> {
  const emitter = new EventEmitter();
  const self = randomUUID();
  const stopListening = url
    ? await listen(
        url,
        ({ sender, topic, payload }) => sender !== self && emitter.emit(topic, payload),
        () => {
          log.info('Listening for notifications again');
          emitter.emit(notificationsMissed, null);
        },
      )
    : undefined;

  async function notifyOthers(on: Db, topic: string, payload: unknown): Promise<void> {
    const envelope: Envelope = { sender: self, topic, payload };
    if (url) await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(envelope)})`.execute(on);
  }

  return {
    async publish(topic, payload) {
      emitter.emit(topic, payload);
      // The change is already committed, so its request must not fail here.
      await notifyOthers(db, topic, payload).catch((err: unknown) =>
        log.error({ err, topic }, 'Other processes could not be notified'),
      );
    },
    async transaction(work) {
      const { result, announced } = await transaction(db, async (trx) => {
        const announced: [string, unknown][] = [];
        const result = await work(trx, (topic, payload) => announced.push([topic, payload]));
        for (const [topic, payload] of announced) await notifyOthers(trx, topic, payload);
        return { result, announced };
      });
      for (const [topic, payload] of announced) emitter.emit(topic, payload);
      return result;
    },
    subscribe(topic, listener) {
      const run = async (payload: unknown): Promise<void> => listener(payload as never);
      emitter.on(topic, (payload: unknown) => {
        run(payload).catch((err: unknown) => log.error({ err, topic }, 'A subscriber failed'));
      });
    },
    close: async () => stopListening?.(),
  };
}
