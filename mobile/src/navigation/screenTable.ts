import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '@/routes';

export interface ScreenEntry<Name extends keyof Routes> {
  /** The screen's address in a link or the browser's bar, such as `p/:postId`. */
  path: string;
  /** Athletes only, unless it says otherwise. */
  access?: 'guest' | 'moderator';
  /** Imported when first opened, so the browser fetches only the screens that are used. */
  load: () => Promise<ComponentType<ScreenProps<Name>>>;
}

export type ScreenTable<Area> = { [Name in keyof Area & keyof Routes]: ScreenEntry<Name> };
