import type { CoachRequest } from '@athlete/core/api/coach';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { accountKey } from '@/device/storage';
import { useAccountStore } from './account';
import { keptOnDevice } from './persisted';

export type Question = Pick<CoachRequest, 'id' | 'text' | 'planNoteId'>;

interface CoachDraft {
  text: string;
  sharesLogs: boolean;
  /** The saved plan that the next message is about. */
  planNoteId?: string;
  /** Sent, with no reply yet. It keeps its id, so Retry cannot cost a second request. */
  unanswered?: Question;
}

type DraftStore = UseBoundStore<StoreApi<CoachDraft>>;

const stores = new Map<string, DraftStore>();

function storeOf(accountId: string): DraftStore {
  const known = stores.get(accountId);
  if (known) return known;
  const store = create<CoachDraft>()(
    persist(
      (): CoachDraft => ({ text: '', sharesLogs: false }),
      keptOnDevice(accountKey(accountId, 'coachDraft'), ({ planNoteId, ...kept }: CoachDraft) => kept),
    ),
  );
  void store.persist.rehydrate();
  stores.set(accountId, store);
  return store;
}

/** What the signed-in athlete has typed or chosen for the coach. It survives a restart. */
export function useCoachDraftStore(): DraftStore {
  return storeOf(useAccountStore(({ account }) => account?.id ?? 'guest'));
}
