import { randomUUID } from 'node:crypto';
import type { Conversation, UnreadTally } from '@athlete/core/api/chat';
import type { Page } from '@athlete/core/api/envelope';
import { PAGE_SIZE } from '@athlete/core/api/limits';
import { sql } from 'kysely';
import { toInstant } from '../db/instants';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { transaction } from '../db/transaction';
import { invalid, notFound } from '../http/errors';
import { decodeCursor, numberAndId, toPage } from '../http/paging';
import { actAs } from '../people/persons';
import { canSeeUser, noBlockBetween } from '../people/visibility';
import type { Services } from '../services';

/** An athlete's conversations, less those that a block hides. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- a query builder's type is its whole query
function conversationsOf(db: Db, userId: string) {
  return db
    .selectFrom('conversationMembers as member')
    .innerJoin('users as other', 'other.id', 'member.otherId')
    .where('member.userId', '=', userId)
    .where(noBlockBetween(userId, sql.ref('member.otherId')));
}

const selectOtherMember = prepared((db, values: { userId: string; conversationId: string }) =>
  conversationsOf(db, values.userId)
    .where('member.conversationId', '=', values.conversationId)
    .select(['other.id', 'other.status']),
);

/** Who the athlete talks to in a conversation. One that is not theirs, or that a block hides, is a 404. */
export async function otherMember(
  db: Db,
  userId: string,
  conversationId: string,
): Promise<{ id: string; status: string }> {
  const [other] = await selectOtherMember(db, { userId, conversationId });
  if (!other) throw notFound('conversation');
  return other;
}

async function selectConversations(
  db: Db,
  userId: string,
  { id, before }: { id?: string; before?: [number, string] },
): Promise<{ listedAt: number; conversation: Conversation }[]> {
  let query = conversationsOf(db, userId)
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .leftJoin('messages as last', (join) =>
      join
        .onRef('last.conversationId', '=', 'conversations.id')
        .onRef('last.seq', '=', 'conversations.lastSeq'),
    )
    .select([
      'conversations.id',
      'conversations.lastSeq',
      'member.readSeq',
      'member.listedAt',
      'member.otherId',
    ])
    .select(['other.handle', 'other.displayName', 'other.avatarUrl', 'other.status'])
    .select(['last.id as messageId', 'last.senderId', 'last.text', 'last.createdAt'])
    .orderBy('member.listedAt', 'desc')
    .orderBy('member.conversationId', 'desc')
    .limit(PAGE_SIZE + 1);
  query = id ? query.where('member.conversationId', '=', id) : query.where('member.listedAt', 'is not', null);
  if (before) {
    query = query.where((eb) =>
      eb(eb.refTuple('member.listedAt', 'member.conversationId'), '<', eb.tuple(...before)),
    );
  }

  return (await query.execute()).map((row) => {
    const { otherId, handle, displayName, avatarUrl, messageId, senderId, text, createdAt } = row;
    const lastMessage =
      messageId && senderId && text && createdAt !== null
        ? {
            id: messageId,
            conversationId: row.id,
            senderId,
            seq: row.lastSeq,
            text,
            createdAt: toInstant(createdAt),
          }
        : null;
    return {
      listedAt: row.listedAt ?? 0,
      conversation: {
        id: row.id,
        memberIds: [userId, otherId].sort(),
        other:
          row.status === 'deleted' || displayName === null
            ? { id: otherId, handle: null, displayName: 'Deleted user', avatarUrl: null, isDeleted: true }
            : { id: otherId, handle, displayName, avatarUrl, isDeleted: false },
        lastMessage,
        lastMessageAt: lastMessage?.createdAt ?? null,
        unreadCount: row.lastSeq - row.readSeq,
      },
    };
  });
}

/** Newest activity first. */
export async function listConversations(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<Page<Conversation>> {
  const rows = await selectConversations(db, userId, { before: decodeCursor(cursor, numberAndId) });
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.listedAt, row.conversation.id],
    (row) => row.conversation,
  );
}

const countUnread = prepared((db, values: { userId: string }) =>
  conversationsOf(db, values.userId)
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .whereRef('conversations.lastSeq', '>', 'member.readSeq')
    .select((eb) => eb.fn.countAll<number>().as('conversations')),
);

export async function tallyUnread(db: Db, userId: string): Promise<UnreadTally> {
  const [tally] = await countUnread(db, { userId });
  return tally ?? { conversations: 0 };
}

export async function readConversation(db: Db, userId: string, id: string): Promise<Conversation> {
  const [row] = await selectConversations(db, userId, { id });
  if (!row) throw notFound('conversation');
  return row.conversation;
}

/** Gives the pair's one conversation, making it if need be. */
export function startConversation(
  { db, now }: Services,
  userId: string,
  otherId: string,
): Promise<Conversation> {
  if (otherId === userId) throw invalid('userId', 'Choose another athlete to message.');
  return transaction(db, async (trx) => {
    await actAs(trx, userId, otherId);
    const other = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', otherId)
      .where(canSeeUser(userId, 'users'))
      .executeTakeFirst();
    if (!other) throw notFound('athlete');

    const pairKey = [userId, otherId].sort().join();
    const { id: conversationId } = await trx
      .insertInto('conversations')
      .values({ id: randomUUID(), pairKey, lastSeq: 0 })
      .onConflict((conflict) => conflict.column('pairKey').doUpdateSet({ pairKey }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('conversationMembers')
      .values([
        { conversationId, userId, otherId, readSeq: 0, listedAt: now() },
        { conversationId, userId: otherId, otherId: userId, readSeq: 0, listedAt: null },
      ])
      .onConflict((conflict) =>
        conflict.columns(['conversationId', 'userId']).doUpdateSet((eb) => ({
          listedAt: eb.fn.coalesce('conversationMembers.listedAt', 'excluded.listedAt'),
        })),
      )
      .execute();
    return readConversation(trx, userId, conversationId);
  });
}
