import type { Conversation, Message } from '@athlete/core/api/chat';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { chatApi } from '@/api/chat';
import { editCache } from './optimistic';
import { changePages, usePages, type CachedPages, type Pages } from './paging';
import { queryClient } from './queryClient';

const SUMMARIES_KEY = ['chat', 'summaries'];
const LIST_KEY = [...SUMMARIES_KEY, 'list'];
const UNREAD_KEY = [...SUMMARIES_KEY, 'unread'];
const MESSAGES_KEY = ['chat', 'messages'];
const summaryKey = (id: string): string[] => [...SUMMARIES_KEY, 'one', id];
const messagesKey = (conversationId: string): string[] => [...MESSAGES_KEY, conversationId];

const bySeq = (a: Message, b: Message): number => a.seq - b.seq;

export function useConversationPages(): Pages<Conversation> {
  return usePages(LIST_KEY, chatApi.list);
}

export function useUnreadConversationCount(): number {
  return useQuery({ queryKey: UNREAD_KEY, queryFn: chatApi.unread }).data?.conversations ?? 0;
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({ queryKey: summaryKey(id), queryFn: () => chatApi.read(id), staleTime: 0 });
}

/** Oldest first. `loadMore` goes back in time. */
export function useMessagePages(conversationId: string): Pages<Message> {
  const pages = usePages(messagesKey(conversationId), (cursor) =>
    chatApi.messages(conversationId, { cursor }),
  );
  const items = useMemo(() => pages.items && [...pages.items].sort(bySeq), [pages.items]);
  return { ...pages, items };
}

export async function startConversation(userId: string): Promise<string> {
  const conversation = await chatApi.start(userId);
  queryClient.setQueryData(summaryKey(conversation.id), conversation);
  return conversation.id;
}

/** Reads last messages, unread counts and who is still there again. */
export function refreshConversations(): void {
  // A first load that is under way would otherwise be left to finish with what it saw before.
  void queryClient
    .cancelQueries({ queryKey: SUMMARIES_KEY })
    .then(() => queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY }));
}

function keepMessages(conversationId: string, arrived: Message[]): void {
  const key = messagesKey(conversationId);
  const isNew = (message: Message): boolean => arrived.every(({ id }) => id !== message.id);
  editCache(key, () =>
    changePages<Message>(key, (messages, { isFirst }) =>
      isFirst ? [...messages.filter(isNew), ...arrived] : messages,
    ),
  );
}

/** The cached messages, up to the first that is missing. */
function unbrokenRun(conversationId: string): Message[] | undefined {
  const cached = queryClient.getQueryData<CachedPages<Message>>(messagesKey(conversationId));
  const messages = cached?.pages.flatMap((page) => page.items).sort(bySeq);
  const gap =
    messages?.findIndex((message, index) => message.seq > (messages[index - 1]?.seq ?? Infinity) + 1) ?? -1;
  return gap < 0 ? messages : messages?.slice(0, gap);
}

async function fetchMissed(conversationId: string): Promise<void> {
  const known = unbrokenRun(conversationId);
  if (!known) return;
  const after = known.at(-1)?.id ?? '';
  try {
    let cursor: string | undefined;
    do {
      const page = await chatApi.messages(conversationId, { after, cursor });
      keepMessages(conversationId, page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  } catch {
    // Reading the chat afresh shows the failure, with Retry, if it is open.
    await queryClient.invalidateQueries({ queryKey: messagesKey(conversationId) });
  }
}

export function receiveMessage(message: Message): void {
  const lastSeq = unbrokenRun(message.conversationId)?.at(-1)?.seq ?? 0;
  if (message.seq > lastSeq + 1) void fetchMissed(message.conversationId);
  keepMessages(message.conversationId, [message]);
  refreshConversations();
}

/** After time without a socket. */
export function catchUpOnChats(): void {
  refreshConversations();
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: MESSAGES_KEY })) {
    void fetchMissed(String(queryKey.at(-1)));
  }
}
