import type { PlanNote } from '@athlete/core/api/coach';
import { accountKey, storage } from '@/device/storage';

// A key for each note, since a marathon plan is large and Android limits the size of one value.
const prefixOf = (accountId: string): string => accountKey(accountId, 'planNotes/');

/** Newest first. */
export async function readKeptNotes(accountId: string): Promise<PlanNote[]> {
  const notes = await storage.valuesUnder<PlanNote>(prefixOf(accountId));
  return notes.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Makes the device hold exactly these notes. */
export async function keepNotes(accountId: string, notes: readonly PlanNote[]): Promise<void> {
  const wanted = new Map(notes.map((note) => [prefixOf(accountId) + note.id, note]));
  const kept = new Set(await storage.keys(prefixOf(accountId)));
  const added = [...wanted].filter(([key]) => !kept.has(key));
  const removed = [...kept].filter((key) => !wanted.has(key));
  if (added.length > 0) await storage.setMany(added);
  if (removed.length > 0) await storage.remove(removed);
}
