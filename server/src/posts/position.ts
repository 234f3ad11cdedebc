import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { decodeCursor, numberAndId } from '../http/paging';

/** A viewer, and the last post that they were sent. */
export interface Position {
  viewerId: string;
  time: number;
  id: string;
}

export function positionOf(viewerId: string, cursor: string | undefined): Position {
  const [time, id] = decodeCursor(cursor, numberAndId) ?? [Number.MAX_SAFE_INTEGER, ''];
  return { viewerId, time, id };
}

export function isOlder({ time, id }: Position, createdAt = sql`posts."createdAt"`): RawBuilder<SqlBool> {
  return sql`(${createdAt}, posts.id) < (${time}, ${id})`;
}
