import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceStorage } from './storageShape';

export { accountKey } from './storageShape';

const parse = <Value>(json: string | null): Value | undefined =>
  json === null ? undefined : (JSON.parse(json) as Value);

/** iOS keeps all values shorter than this in one file, and rewrites the whole file when any of them changes. */
const OWN_FILE_LENGTH = 1_025;

export const storage: DeviceStorage = {
  get: async <Value>(key: string) => parse<Value>(await AsyncStorage.getItem(key)),
  getMany: async <Value>(keys: readonly string[]) =>
    keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, json]) => parse<Value>(json)),
  valuesUnder: async <Value>(prefix: string) =>
    (await storage.getMany<Value>((await storage.keys(prefix)).sort())).filter(
      (value) => value !== undefined,
    ),
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  // AsyncStorage refuses empty batches.
  setMany: async (entries, { often } = {}) => {
    if (entries.length === 0) return;
    const leastLength = often && Platform.OS === 'ios' ? OWN_FILE_LENGTH : 0;
    await AsyncStorage.multiSet(
      entries.map(([key, value]) => [key, JSON.stringify(value).padEnd(leastLength)]),
    );
  },
  remove: async (keys) => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
