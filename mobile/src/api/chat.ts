import type { Conversation, Message, UnreadTally } from '@athlete/core/api/chat';
import type { Page } from '@athlete/core/api/envelope';
import { bodyOf, http } from './client';

const conversationPath = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export const chatApi = {
  list: (cursor?: string): Promise<Page<Conversation>> =>
    bodyOf(http.get('/conversations', { params: { cursor } })),
  unread: (): Promise<UnreadTally> => bodyOf(http.get('/conversations/unread')),
  start: (userId: string): Promise<Conversation> => bodyOf(http.post('/conversations', { userId })),
  read: (id: string): Promise<Conversation> => bodyOf(http.get(conversationPath(id))),
  messages: (id: string, params: { after?: string; cursor?: string }): Promise<Page<Message>> =>
    bodyOf(http.get(`${conversationPath(id)}/messages`, { params })),
};
