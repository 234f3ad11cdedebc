import { transaction } from '../db/transaction';
import type { AccountExport, Services } from '../services';
import { toMessage } from './messages';

/** Messages stay for the other member. A conversation goes once nobody is left to read it, or if it is empty. */
export function purgeChat({ db }: Services, userId: string): Promise<void> {
  return transaction(db, async (trx) => {
    const own = trx.selectFrom('conversationMembers').select('conversationId').where('userId', '=', userId);
    await trx
      .deleteFrom('conversations')
      .where('id', 'in', own)
      .where((eb) => eb('lastSeq', '=', 0).or('pairKey', 'is', null))
      .execute();
    await trx.updateTable('conversations').set({ pairKey: null }).where('id', 'in', own).execute();
    await trx.deleteFrom('conversationMembers').where('userId', '=', userId).execute();
  });
}

/** What the athlete wrote, not what they were sent. */
export async function exportChat({ db }: Services, userId: string): Promise<AccountExport> {
  const rows = await db
    .selectFrom('conversationMembers as member')
    .innerJoin('messages', 'messages.conversationId', 'member.conversationId')
    .selectAll('messages')
    .where('member.userId', '=', userId)
    .where('messages.senderId', '=', userId)
    .orderBy('messages.conversationId')
    .orderBy('messages.seq')
    .execute();
  return { records: { messages: rows.map(toMessage) } };
}
