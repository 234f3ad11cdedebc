import type { Page } from '@athlete/core/api/envelope';
import { LRUCache } from 'lru-cache';
import { toPost, type PackedPost } from './postRows';

const MAX_CHARACTERS = 2_000_000;

/**
 * Writes a page of posts as JSON. Many athletes are sent the same posts, so each one's JSON is remembered
 * under the whole row that it came from. A row that differs in anything is another key, so none can be stale.
 */
export function createPageWriter(): (page: Page<PackedPost>) => string {
  const written = new LRUCache<string, string>({
    maxSize: MAX_CHARACTERS,
    sizeCalculation: (json, packed) => json.length + packed.length,
    memoMethod: (packed) => JSON.stringify(toPost({ packed })),
  });
  return ({ items, nextCursor }) =>
    `{"items":[${items.map(({ packed }) => written.memo(packed)).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
