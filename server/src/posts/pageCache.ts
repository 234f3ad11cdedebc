import { LRUCache } from 'lru-cache';
import { changeMark } from '../db/changeMark';
import type { Db } from '../db/tables';

const MAX_BYTES = 2 * 1024 * 1024;

export type PageCache = (key: string, read: () => Promise<string>) => Promise<Buffer>;

/**
 * Gives a page's JSON, reusing the last bytes only while nothing at all has been written since. It asks
 * the database each time, so there is nothing to invalidate and no moment at which it is stale.
 */
export function createPageCache(db: Db): PageCache {
  const pages = new LRUCache<string, { mark: string; json: Buffer }>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ json }, key) => json.length + key.length,
    // A database that was restored from a backup could give an old mark again.
    ttl: 5_000,
  });
  return async (key, read) => {
    // Before the read, so that a page is never older than its mark.
    const mark = await changeMark(db);
    const kept = pages.get(key);
    if (kept?.mark === mark) return kept.json;
    const json = Buffer.from(await read());
    if (mark !== null) pages.set(key, { mark, json });
    return json;
  };
}
