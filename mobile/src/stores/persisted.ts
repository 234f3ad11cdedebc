import type { PersistOptions, StorageValue } from 'zustand/middleware';
import { storage } from '@/device/storage';
import { showFailure } from './toast';

/** Options for zustand's `persist` that keep a store on the device. Call `store.persist.rehydrate()` to load it. */
export function keptOnDevice<State, Kept>(
  name: string,
  partialize: (state: State) => Kept,
): PersistOptions<State, Kept> {
  return {
    name,
    partialize,
    skipHydration: true,
    storage: {
      getItem: async (key) => (await storage.get<StorageValue<Kept>>(key)) ?? null,
      setItem: (key, value) => storage.set(key, value).catch(showFailure),
      removeItem: (key) => storage.remove([key]),
    },
  };
}
