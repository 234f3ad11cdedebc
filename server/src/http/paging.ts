import type { Page } from '@athlete/core/api/envelope';
import { idField } from '@athlete/core/api/fields';
import * as z from 'zod';
import { invalid } from './errors';

type Position = readonly (string | number)[];

/** The usual position in a list: an instant or a counter, then the id that breaks ties. */
export const numberAndId = z.tuple([z.int(), idField]);

export function encodeCursor(position: Position): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** The position that a cursor holds, or undefined on the first page. A cursor from elsewhere is a 400. */
export function decodeCursor<Shape extends Position>(
  cursor: string | undefined,
  shape: z.ZodType<Shape>,
): Shape | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'Use the nextCursor of the previous page.');
  }
}

/** Makes a page from a query that asked for `size + 1` rows; the extra one shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  positionOf: (row: Row) => Position,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map((row) => toItem(row)),
    nextCursor: last === undefined ? null : encodeCursor(positionOf(last)),
  };
}
