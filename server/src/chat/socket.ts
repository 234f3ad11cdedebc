import { clientFrame, type ClientFrame } from '@athlete/core/api/chat';
import { idField } from '@athlete/core/api/fields';
import { findViewerByHash } from '../accounts/sessions';
import { athleteOf, checkAccess } from '../http/access';
import { toApiError } from '../http/errorHandler';
import { invalid } from '../http/errors';
import { createLimit } from '../http/rateLimits';
import type { Routes } from '../http/routes';
import { Connection, createHub } from './hub';
import { markRead, sendMessage } from './messages';

/** With this many frames waiting, the socket is not read until they are done. */
const MAX_WAITING_FRAMES = 16;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function toFrame(json: unknown): ClientFrame {
  const { data, error } = clientFrame.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  throw issue?.path.length
    ? invalid(issue.path.join('.'), issue.message)
    : invalid('frame', 'Send a JSON object.');
}

export const socketRoutes: Routes = (app, services) => {
  const hub = createHub(services);
  const limitFrames = createLimit(app, services.settings, 1_200);
  const limitMessages = createLimit(app, services.settings, 120);

  app.get('/ws', { websocket: true, config: { access: 'athlete', token: 'query' } }, (socket, request) => {
    const connection = new Connection(socket, athleteOf(request));
    hub.add(connection);

    async function handle(json: unknown): Promise<void> {
      await limitFrames(request);
      // Read again for each frame, so that a suspension takes effect on a socket that is already open.
      const viewer = await findViewerByHash(services.db, connection.viewer.tokenHash);
      if (!viewer) return connection.signOut();
      const frame = toFrame(json);
      if (frame.type === 'message.read')
        return markRead(services, viewer.id, frame.conversationId, frame.messageId);

      checkAccess(viewer, 'participant');
      await limitMessages(request);
      const sentBefore = await sendMessage(services, viewer.id, frame);
      if (sentBefore) connection.send({ type: 'message.new', message: sentBefore });
    }

    function refuse(error: unknown, json: unknown): void {
      const { status, code, message, details } = toApiError(error);
      if (status >= 500) request.log.error({ err: details.cause, route: '/ws' }, message);
      const { data: id } = idField.safeParse((json as { id?: unknown } | null | undefined)?.id);
      connection.send({ type: 'error', code, message, id });
    }

    // One frame at a time, so that messages are stored in the order in which they were sent.
    let queue = Promise.resolve();
    let waiting = 0;
    socket.on('message', (data: Buffer) => {
      if (++waiting === MAX_WAITING_FRAMES) socket.pause();
      const json = parseJson(data.toString());
      queue = queue.then(async () => {
        await handle(json).catch((error: unknown) => refuse(error, json));
        if (--waiting === 0) socket.resume();
      });
    });
  });
};
