import { shutOutOtherTabs } from './browserRecords';
import type { DeviceTabs } from './tabsShape';

const STORE_LOCK = 'athlete-store';
/** Carries across a reload whether this tab is to take the store or to leave it. */
const NEXT_START_KEY = 'nextStart';

const sessionChannel = new BroadcastChannel('athlete-session');
let holdsStore = false;

function restart(next: 'take' | 'leave'): void {
  sessionStorage.setItem(NEXT_START_KEY, next);
  window.location.reload();
}

/** Browsers offer locks only over HTTPS and on loopback. Elsewhere the newest tab tells the last one to leave. */
function displaceHolder(): void {
  const channel = new BroadcastChannel(STORE_LOCK);
  channel.postMessage(null);
  channel.addEventListener('message', () => restart('leave'));
}

async function takeStore(): Promise<boolean> {
  const next = sessionStorage.getItem(NEXT_START_KEY);
  sessionStorage.removeItem(NEXT_START_KEY);
  if (next === 'leave') return false;
  if (isSecureContext) return lockStore(next === 'take');
  displaceHolder();
  return true;
}

function lockStore(steal: boolean): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const holdForGood = (lock: Lock | null): Promise<never> | undefined => {
      resolve(lock !== null);
      return lock ? new Promise<never>(() => undefined) : undefined;
    };
    navigator.locks.request(STORE_LOCK, { steal, ifAvailable: !steal }, holdForGood).catch((error: Error) => {
      const wasStolen = error.name === 'AbortError';
      if (wasStolen) restart('leave');
      else reject(error);
    });
  });
}

export const tabs: DeviceTabs = {
  async claimStore() {
    holdsStore ||= await takeStore();
    // With a full disk the log must still open.
    if (holdsStore) await shutOutOtherTabs().catch(() => undefined);
  },

  holdsStore: () => holdsStore,

  async isStoreFree() {
    if (!isSecureContext) return false;
    const { held = [] } = await navigator.locks.query();
    return held.every(({ name }) => name !== STORE_LOCK);
  },

  takeOverStore: () => restart('take'),

  ownStorage: sessionStorage,

  announceSession: () => sessionChannel.postMessage(null),

  watchSession(onChange) {
    sessionChannel.addEventListener('message', onChange);
    return () => sessionChannel.removeEventListener('message', onChange);
  },
};
