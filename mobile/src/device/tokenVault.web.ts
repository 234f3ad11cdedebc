import { storage } from './storage';

const KEY = 'session-token';

export const tokenVault = {
  read: async (): Promise<string | null> => (await storage.get<string>(KEY)) ?? null,
  write: (token: string): Promise<void> => storage.set(KEY, token),
  erase: (): Promise<void> => storage.remove([KEY]),
};
