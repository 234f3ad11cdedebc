import { createStore, promisifyRequest, update } from 'idb-keyval';

// AsyncStorage is localStorage in a browser, which holds only about 5 MB.
export const records = createStore('athlete', 'records');

/** Counts the tabs that have held the store. Only the latest may write to it. */
const HOLDER_KEY = 'holder';
/** Every tab may write the sign-in, the way through sign-up and the copy of the feed. */
const isShared = (key: string): boolean => key.startsWith('session');
let ownTurn = -1;

/** From now on the writes of all other tabs fail, even of one that is asleep and has yet to hear of it. */
export function shutOutOtherTabs(): Promise<void> {
  return update<number>(HOLDER_KEY, (last = 0) => (ownTurn = last + 1), records);
}

/** Makes `change` to `keys` in one transaction, if this tab may. */
export function write(keys: readonly string[], change: (store: IDBObjectStore) => void): Promise<void> {
  return records('readwrite', (store) => {
    let refusal: Error | undefined;
    if (!keys.every(isShared)) {
      const holder = store.get(HOLDER_KEY);
      holder.onsuccess = () => {
        if ((holder.result ?? 0) <= ownTurn) return;
        refusal = new Error('Athlete is in use in another tab. Reload this one.');
        store.transaction.abort();
      };
    }
    change(store);
    return promisifyRequest(store.transaction).catch((failure: unknown) => {
      throw refusal ?? failure;
    });
  });
}
