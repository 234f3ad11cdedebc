import type { TypedRun } from '@athlete/core/typedRun';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tabs } from '@/device/tabs';

/** A comment or a message. */
export interface UnsentText {
  typed: string;
  /** The last send, if it failed. */
  failed?: { id: string; text: string };
}

interface UnsavedRun {
  id: string;
  /** The saved run as it was when editing began. */
  opened: TypedRun | undefined;
  usualTitle: string;
  values: TypedRun;
}

interface TypedState {
  texts: Partial<Record<string, UnsentText>>;
  runs: Partial<Record<string, UnsavedRun>>;
}

const NOTHING_TYPED: TypedState = { texts: {}, runs: {} };

/** What has been typed and has no draft on the device. In a browser it outlasts a reload, which another tab can force. */
export const useTypedStore = create<TypedState>()(
  persist(() => NOTHING_TYPED, { name: 'typed', storage: createJSONStorage(() => tabs.ownStorage) }),
);

export function keepUnsentText(key: string, text: UnsentText | undefined): void {
  useTypedStore.setState(({ texts }) => ({ texts: { ...texts, [key]: text } }));
}

export function keepUnsavedRun(key: string, run: UnsavedRun | undefined): void {
  useTypedStore.setState(({ runs }) => ({ runs: { ...runs, [key]: run } }));
}

export function forgetTyped(): void {
  useTypedStore.setState(NOTHING_TYPED);
}
