import type { Message } from '@athlete/core/api/chat';
import type { Page } from '@athlete/core/api/envelope';
import { idField } from '@athlete/core/api/fields';
import * as z from 'zod';
import { isUniqueViolation } from '../db/errors';
import { toInstant } from '../db/instants';
import type { Topic } from '../db/notifications';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { MessagesTable } from '../db/tables/chat';
import { conflict, forbidden, notFound } from '../http/errors';
import { decodeCursor, toPage } from '../http/paging';
import type { Services } from '../services';
import { otherMember } from './conversations';

const MESSAGES_PER_PAGE = 50;
const messagePosition = z.tuple([z.enum(['older', 'newer']), z.int32()]);

/** It names the message because the text may be longer than a notification can be. */
export const messageStored: Topic<{ messageId: string; memberIds: string[] }> = 'messageStored';
export const messageRead: Topic<{
  conversationId: string;
  messageId: string;
  userId: string;
  otherId: string;
}> = 'messageRead';

export function toMessage(row: MessagesTable): Message {
  return { ...row, createdAt: toInstant(row.createdAt) };
}

const selectMessage = prepared((db, { id }: { id: string }) =>
  db.selectFrom('messages').selectAll().where('id', '=', id),
);

export async function findMessage(db: Db, id: string): Promise<Message | undefined> {
  return (await selectMessage(db, { id })).map(toMessage)[0];
}

async function seqOf(db: Db, conversationId: string, messageId: string): Promise<number> {
  const message = await findMessage(db, messageId);
  if (message?.conversationId !== conversationId) throw notFound('message');
  return message.seq;
}

const takeNextSeq = prepared((db, { conversationId }: { conversationId: string }) =>
  db
    .updateTable('conversations')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
    .where('id', '=', conversationId)
    .returning('lastSeq'),
);

const insertMessage = prepared((db, { id, conversationId, seq, senderId, text, createdAt }: MessagesTable) =>
  db.insertInto('messages').values({ id, conversationId, seq, senderId, text, createdAt }),
);

/** Moves the conversation to the top of both lists. Whoever writes has read what came before. */
const updateMembers = prepared((db, { conversationId, seq, senderId, createdAt }: MessagesTable) =>
  db
    .updateTable('conversationMembers')
    .set((eb) => ({
      listedAt: createdAt,
      readSeq: eb
        .case()
        .when('userId', '=', senderId)
        .then(eb.cast<number>(eb.val(seq), 'integer'))
        .else(eb.ref('readSeq'))
        .end(),
    }))
    .where('conversationId', '=', conversationId),
);

type Draft = Pick<Message, 'id' | 'conversationId' | 'text'>;

/** Stores a message and announces it. If its id was stored before, that message is returned instead. */
export async function sendMessage(
  { db, notifications, now }: Services,
  senderId: string,
  { id, conversationId, text }: Draft,
): Promise<Message | undefined> {
  const other = await otherMember(db, senderId, conversationId);
  if (other.status === 'deleted')
    throw forbidden('This athlete has deleted their account.', 'recipient_deleted');
  try {
    await notifications.transaction(async (trx, announce) => {
      // The row stays locked until the commit, so messages become visible in the order of their numbers.
      const [counter] = await takeNextSeq(trx, { conversationId });
      if (!counter) throw notFound('conversation');
      const row = { id, conversationId, seq: counter.lastSeq, senderId, text, createdAt: now() };
      await insertMessage(trx, row);
      await updateMembers(trx, row);
      announce(messageStored, { messageId: id, memberIds: [senderId, other.id] });
    });
    return undefined;
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    const stored = await findMessage(db, id);
    if (stored?.senderId === senderId && stored.conversationId === conversationId) return stored;
    throw conflict('Another message has this id.');
  }
}

/** The mark only moves forward. */
export async function markRead(
  { db, notifications }: Services,
  userId: string,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const other = await otherMember(db, userId, conversationId);
  const readSeq = await seqOf(db, conversationId, messageId);
  const { numUpdatedRows } = await db
    .updateTable('conversationMembers')
    .set({ readSeq })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .where('readSeq', '<', readSeq)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n)
    await notifications.publish(messageRead, { conversationId, messageId, userId, otherId: other.id });
}

/** `after` is a message's id, an instant, or empty for the start. */
async function seqAt(db: Db, conversationId: string, after: string): Promise<number> {
  if (!after) return 0;
  if (idField.safeParse(after).success) return seqOf(db, conversationId, after);
  const last = await db
    .selectFrom('messages')
    .select('seq')
    .where('conversationId', '=', conversationId)
    .where('createdAt', '<=', Date.parse(after))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.seq ?? 0;
}

export async function listMessages(
  db: Db,
  userId: string,
  conversationId: string,
  { after, cursor }: { after?: string; cursor?: string },
): Promise<Page<Message>> {
  await otherMember(db, userId, conversationId);
  const [direction, from] =
    decodeCursor(cursor, messagePosition) ??
    (after === undefined ? ['older', 2 ** 31 - 1] : ['newer', await seqAt(db, conversationId, after)]);
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', direction === 'newer' ? '>' : '<', from)
    .orderBy('seq', direction === 'newer' ? 'asc' : 'desc')
    .limit(MESSAGES_PER_PAGE + 1)
    .execute();
  const page = toPage(rows, MESSAGES_PER_PAGE, ({ seq }) => [direction, seq], toMessage);
  return direction === 'newer' ? page : { ...page, items: page.items.toReversed() };
}
