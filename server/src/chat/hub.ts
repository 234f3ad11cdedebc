import type { ServerFrame } from '@athlete/core/api/chat';
import { SOCKET_SIGNED_OUT } from '@athlete/core/api/limits';
import type { WebSocket } from '@fastify/websocket';
import { findViewerByHash, sessionsEnded, type Viewer } from '../accounts/sessions';
import { notificationsMissed } from '../db/notifications';
import type { Services } from '../services';
import { findMessage, messageRead, messageStored } from './messages';

const MAX_SOCKETS_PER_ATHLETE = 20;
const MAX_UNSENT_BYTES = 1024 * 1024;
const HEARTBEAT_MS = 30_000;
const TRY_AGAIN = 1013;

/** One open socket. */
export class Connection {
  #outbox: Promise<void> = Promise.resolve();
  #hasAnswered = true;

  constructor(
    readonly socket: WebSocket,
    readonly viewer: Viewer,
  ) {
    const heartbeat = setInterval(() => this.#checkPulse(), HEARTBEAT_MS).unref();
    socket.on('pong', () => (this.#hasAnswered = true));
    socket.on('close', () => clearInterval(heartbeat));
  }

  /** Frames leave in the order of the calls, even if a later one is loaded sooner. */
  send(frame: ServerFrame | Promise<ServerFrame | undefined>): void {
    this.#outbox = Promise.all([frame, this.#outbox]).then(
      ([loaded]) => {
        if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
        else if (loaded) this.socket.send(JSON.stringify(loaded));
      },
      () => this.askToCatchUp(),
    );
  }

  /** A client fetches what it missed whenever it reconnects. */
  askToCatchUp(): void {
    this.socket.close(TRY_AGAIN, 'Reconnect and catch up.');
  }

  signOut(): void {
    const frame: ServerFrame = { type: 'error', code: 'unauthorized', message: 'Sign in to continue.' };
    this.socket.send(JSON.stringify(frame));
    this.socket.close(SOCKET_SIGNED_OUT, 'Signed out.');
  }

  /** Phones vanish without closing, and proxies drop a socket that stays silent. */
  #checkPulse(): void {
    if (!this.#hasAnswered) return this.socket.terminate();
    this.#hasAnswered = false;
    this.socket.ping();
  }
}

interface Hub {
  add(connection: Connection): void;
}

/** Holds this process's sockets and gives them what any process announces. */
export function createHub({ db, notifications }: Services): Hub {
  const byUser = new Map<string, Set<Connection>>();
  const connectionsOf = (userIds: string[]): Connection[] =>
    userIds.flatMap((id) => [...(byUser.get(id) ?? [])]);
  const everyone = (): Connection[] => connectionsOf([...byUser.keys()]);

  /** The token is checked for each frame, so an ended one gets nothing even if that news was lost. */
  async function ifSignedIn(
    connection: Connection,
    frame?: ServerFrame | Promise<ServerFrame | undefined>,
  ): Promise<ServerFrame | undefined> {
    const [viewer, loaded] = await Promise.all([findViewerByHash(db, connection.viewer.tokenHash), frame]);
    if (viewer) return loaded;
    connection.signOut();
    return undefined;
  }

  notifications.subscribe(messageStored, ({ messageId, memberIds }) => {
    let frame: Promise<ServerFrame | undefined> | undefined;
    for (const connection of connectionsOf(memberIds)) {
      frame ??= findMessage(db, messageId).then((message) => message && { type: 'message.new', message });
      connection.send(ifSignedIn(connection, frame));
    }
  });
  notifications.subscribe(messageRead, ({ otherId, ...mark }) => {
    for (const connection of connectionsOf([mark.userId, otherId])) {
      connection.send(ifSignedIn(connection, { type: 'message.read', ...mark }));
    }
  });
  notifications.subscribe(sessionsEnded, ({ userId }) => {
    for (const connection of connectionsOf([userId])) connection.send(ifSignedIn(connection));
  });
  notifications.subscribe(notificationsMissed, () =>
    everyone().forEach((connection) => connection.askToCatchUp()),
  );

  return {
    add(connection) {
      const { id } = connection.viewer;
      const own = byUser.get(id) ?? new Set();
      byUser.set(id, own.add(connection));
      const [oldest] = own;
      if (oldest && own.size > MAX_SOCKETS_PER_ATHLETE) {
        own.delete(oldest);
        oldest.socket.terminate();
      }
      connection.socket.on('close', () => {
        if (own.delete(connection) && own.size === 0) byUser.delete(id);
      });
    },
  };
}
