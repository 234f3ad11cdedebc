import {
  conversationSchema,
  messageSchema,
  messagesQuery,
  newConversation,
  unreadTallySchema,
} from '@athlete/core/api/chat';
import { cursorQuery, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { athleteOf } from '../http/access';
import type { Routes } from '../http/routes';
import { listConversations, readConversation, startConversation, tallyUnread } from './conversations';
import { listMessages } from './messages';

export const chatRoutes: Routes = (app, services) => {
  const { db } = services;

  app.get(
    '/conversations',
    {
      config: { access: 'athlete' },
      schema: { querystring: cursorQuery, response: { 200: pageOf(conversationSchema) } },
    },
    (request) => listConversations(db, athleteOf(request).id, request.query.cursor),
  );

  app.post(
    '/conversations',
    {
      config: { access: 'participant', rateLimit: { max: 30, timeWindow: '1 minute' } },
      schema: { body: newConversation, response: { 200: conversationSchema } },
    },
    (request) => startConversation(services, athleteOf(request).id, request.body.userId),
  );

  app.get(
    '/conversations/unread',
    { config: { access: 'athlete' }, schema: { response: { 200: unreadTallySchema } } },
    (request) => tallyUnread(db, athleteOf(request).id),
  );

  app.get(
    '/conversations/:id',
    { config: { access: 'athlete' }, schema: { params: idParams, response: { 200: conversationSchema } } },
    (request) => readConversation(db, athleteOf(request).id, request.params.id),
  );

  app.get(
    '/conversations/:id/messages',
    {
      config: { access: 'athlete' },
      schema: { params: idParams, querystring: messagesQuery, response: { 200: pageOf(messageSchema) } },
    },
    (request) => listMessages(db, athleteOf(request).id, request.params.id, request.query),
  );
};
