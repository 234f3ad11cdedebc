import type { FeedSegment, Post } from '@athlete/core/api/posts';
import { hashKey } from '@tanstack/react-query';
import { storage } from '@/device/storage';
import { useGateStore } from '@/stores/gate';
import { firstPages, type CachedPages } from './paging';
import { postCacheKeys } from './postCache';
import { queryClient } from './queryClient';

const SEGMENTS: readonly FeedSegment[] = ['explore', 'following'];
/** While a guest signs up, enough is kept to return to the same post after a restart. */
const PAGES_KEPT_DURING_SIGN_UP = 25;

const storageKey = (segment: FeedSegment): string => `session/feed/${segment}`;

function store(segment: FeedSegment): void {
  const cached = queryClient.getQueryData<CachedPages<Post>>(postCacheKeys.feed(segment));
  if (!cached) return;
  const pages = firstPages(cached, useGateStore.getState().waiting ? PAGES_KEPT_DURING_SIGN_UP : 1);
  // Only a copy of what the server has, so a failed write loses nothing.
  storage.set(storageKey(segment), pages).catch(() => undefined);
}

/** Puts the last feed into the cache, to show offline, and keeps the stored copy current from then on. */
export async function restoreFeed(): Promise<() => void> {
  // The stored copy follows the cache, so a feed that left the cache would miss later blocks and deletions.
  queryClient.setQueryDefaults(postCacheKeys.feeds, { gcTime: Infinity });
  const stored = await storage.getMany<CachedPages<Post>>(SEGMENTS.map(storageKey));
  SEGMENTS.forEach((segment, index) =>
    queryClient.setQueryData(postCacheKeys.feed(segment), stored[index], { updatedAt: 0 }),
  );

  const stopWatchingCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    SEGMENTS.filter((segment) => event.query.queryHash === hashKey(postCacheKeys.feed(segment))).forEach(
      store,
    );
  });
  const stopWatchingGate = useGateStore.subscribe((gate, before) => {
    if (gate.waiting !== before.waiting) store('explore');
  });
  return () => {
    stopWatchingCache();
    stopWatchingGate();
  };
}

export function forgetFeed(): Promise<void> {
  return storage.remove(SEGMENTS.map(storageKey));
}
