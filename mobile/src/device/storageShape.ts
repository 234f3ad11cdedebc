/** JSON values by key, kept on the device. Every write rejects when it fails. */
export interface DeviceStorage {
  get<Value>(key: string): Promise<Value | undefined>;
  getMany<Value>(keys: readonly string[]): Promise<(Value | undefined)[]>;
  /** The values of all keys that begin with `prefix`, in the order of the keys. */
  valuesUnder<Value>(prefix: string): Promise<Value[]>;
  set(key: string, value: unknown): Promise<void>;
  /**
   * One transaction on Android and the web. iOS writes the entries in order.
   * `often` is for keys that are rewritten every second, whose cost must not grow with all else that is stored.
   */
  setMany(
    entries: readonly (readonly [key: string, value: unknown])[],
    options?: { often?: boolean },
  ): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** All that the device keeps for one account lies under one prefix, so it can be forgotten at once. */
export function accountKey(accountId: string, rest: string): string {
  return `account/${accountId}/${rest}`;
}
