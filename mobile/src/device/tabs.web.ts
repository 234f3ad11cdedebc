import { shutOutOtherTabs } from './browserRecords';
import type { DeviceTabs } from './tabsShape';

const STORE_LOCK = 'athlete-store';
/** Carries "Use here" across the reload. */
const TAKING_OVER_KEY = 'takingOver';

const sessionChannel = new BroadcastChannel('athlete-session');
let holdsStore = false;

function lockStore(): Promise<boolean> {
  // Browsers offer locks only over HTTPS and on loopback. Elsewhere the newest tab holds the store.
  if (!isSecureContext) return Promise.resolve(true);
  const steal = sessionStorage.getItem(TAKING_OVER_KEY) !== null;
  sessionStorage.removeItem(TAKING_OVER_KEY);
  return new Promise((resolve, reject) => {
    const holdForGood = (lock: Lock | null): Promise<never> | undefined => {
      resolve(lock !== null);
      return lock ? new Promise<never>(() => undefined) : undefined;
    };
    navigator.locks.request(STORE_LOCK, { steal, ifAvailable: !steal }, holdForGood).catch((error: Error) => {
      const wasStolen = error.name === 'AbortError';
      if (wasStolen) window.location.reload();
      else reject(error);
    });
  });
}

export const tabs: DeviceTabs = {
  async claimStore() {
    holdsStore ||= await lockStore();
    // With a full disk the log must still open.
    if (holdsStore) await shutOutOtherTabs().catch(() => undefined);
  },

  holdsStore: () => holdsStore,

  async isStoreFree() {
    const { held = [] } = await navigator.locks.query();
    return held.every(({ name }) => name !== STORE_LOCK);
  },

  takeOverStore() {
    sessionStorage.setItem(TAKING_OVER_KEY, 'yes');
    window.location.reload();
  },

  announceSession: () => sessionChannel.postMessage(null),

  watchSession(onChange) {
    sessionChannel.addEventListener('message', onChange);
    return () => sessionChannel.removeEventListener('message', onChange);
  },
};
