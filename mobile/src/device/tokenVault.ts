import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// The default class is unreadable with the screen locked, which is when a run wakes the app.
const options: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
