import type { Db } from '../db/tables';

export async function addToCount(
  trx: Db,
  postId: string,
  count: 'likeCount' | 'commentCount',
  step: number,
): Promise<void> {
  await trx
    .updateTable('posts')
    .set(count, (eb) => eb(count, '+', step))
    .where('id', '=', postId)
    .execute();
}
