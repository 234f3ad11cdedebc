import type { StateStorage } from 'zustand/middleware';

/**
 * A browser's tabs share one store, but each keeps its own copy of it in memory. So one tab at a time holds
 * the store, for as long as its page lives, and the others leave training and drafts alone.
 */
export interface DeviceTabs {
  /** Takes the store unless another tab has it. */
  claimStore(): Promise<void>;
  holdsStore(): boolean;
  /** Whether the tab that held the store is known to have been closed. */
  isStoreFree(): Promise<boolean>;
  /** Starts this tab again as the holder, and the last holder again without the store. */
  takeOverStore(): void;
  /** For this tab alone, and kept across its reloads. */
  ownStorage: StateStorage;
  /** Tells the other tabs that the sign-in on disk has changed. */
  announceSession(): void;
  /** Returns a way to stop. */
  watchSession(onChange: () => void): () => void;
}
