import { get, getMany, promisifyRequest } from 'idb-keyval';
import { records, write } from './browserRecords';
import type { DeviceStorage } from './storageShape';

export { accountKey } from './storageShape';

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
