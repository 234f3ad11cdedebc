import { createStore, delMany, get, getMany, promisifyRequest, set, setMany } from 'idb-keyval';
import type { DeviceStorage } from './storageShape';

export { accountKey } from './storageShape';

// AsyncStorage is localStorage in a browser, which holds only about 5 MB.
const records = createStore('athlete', 'records');

const parse = <Value>(json: string | undefined): Value | undefined =>
  json === undefined ? undefined : (JSON.parse(json) as Value);

export const storage: DeviceStorage = {
  get: async <Value>(key: string) => parse<Value>(await get<string>(key, records)),
  getMany: async <Value>(keys: readonly string[]) =>
    (await getMany<string | undefined>([...keys], records)).map((json) => parse<Value>(json)),
  set: (key, value) => set(key, JSON.stringify(value), records),
  setMany: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, JSON.stringify(value)]),
      records,
    ),
  remove: (keys) => delMany([...keys], records),
  keys: (prefix) =>
    records('readonly', (store) =>
      promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    ) as Promise<string[]>,
};
