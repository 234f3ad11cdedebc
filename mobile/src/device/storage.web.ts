import { createStore, get, getMany, promisifyRequest, update } from 'idb-keyval';
import type { DeviceStorage } from './storageShape';

export { accountKey } from './storageShape';

// AsyncStorage is localStorage in a browser, which holds only about 5 MB.
const records = createStore('athlete', 'records');

/** Counts the tabs that have held the store. Only the latest may write to it. */
const HOLDER_KEY = 'holder';
/** Every tab may write the sign-in, the way through sign-up and the copy of the feed. */
const isShared = (key: string): boolean => key.startsWith('session');
let ownTurn = -1;

/** From now on the writes of all other tabs fail, even of one that is asleep and has yet to hear of it. */
export function shutOutOtherTabs(): Promise<void> {
  return update<number>(HOLDER_KEY, (last = 0) => (ownTurn = last + 1), records);
}

function write(keys: readonly string[], change: (store: IDBObjectStore) => void): Promise<void> {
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

const parse = <Value>(json: string | undefined): Value | undefined =>
  json === undefined ? undefined : (JSON.parse(json) as Value);

const under = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const storage: DeviceStorage = {
  get: async <Value>(key: string) => parse<Value>(await get<string>(key, records)),
  getMany: async <Value>(keys: readonly string[]) =>
    (await getMany<string | undefined>([...keys], records)).map((json) => parse<Value>(json)),
  // One request, where getMany makes one a key.
  valuesUnder: async <Value>(prefix: string) =>
    (await records('readonly', (store) => promisifyRequest<string[]>(store.getAll(under(prefix))))).map(
      (json) => JSON.parse(json) as Value,
    ),
  set: (key, value) => storage.setMany([[key, value]]),
  setMany: (entries) => {
    const written = new Map(entries.map(([key, value]) => [key, JSON.stringify(value)]));
    return write([...written.keys()], (store) => written.forEach((json, key) => store.put(json, key)));
  },
  remove: (keys) => write(keys, (store) => keys.forEach((key) => store.delete(key))),
  keys: (prefix) =>
    records('readonly', (store) => promisifyRequest(store.getAllKeys(under(prefix)))) as Promise<string[]>,
};
