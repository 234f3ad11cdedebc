import type { DeviceTabs } from './tabsShape';

/** A phone runs the app once. */
export const tabs: DeviceTabs = {
  claimStore: () => Promise.resolve(),
  holdsStore: () => true,
  isStoreFree: () => Promise.resolve(false),
  takeOverStore: () => undefined,
  ownStorage: { getItem: () => null, setItem: () => undefined, removeItem: () => undefined },
  announceSession: () => undefined,
  watchSession: () => () => undefined,
};
