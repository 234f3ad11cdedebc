import type { Account } from '@athlete/core/api/accounts';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { tabs } from '@/device/tabs';
import { tokenVault } from '@/device/tokenVault';

const ACCOUNT_KEY = 'session/account';

interface AccountState {
  /** Null for a guest. Kept on the device, so the app opens without a network. */
  account: Account | null;
  token: string | null;
}

export const useAccountStore = create<AccountState>(() => ({ account: null, token: null }));

export async function restoreSession(): Promise<void> {
  const [token, account] = await Promise.all([tokenVault.read(), storage.get<Account>(ACCOUNT_KEY)]);
  // The keychain outlives an uninstall on iOS, so a token alone is not a session.
  useAccountStore.setState(token && account ? { token, account } : { token: null, account: null });
}

export async function beginSession(token: string, account: Account): Promise<void> {
  await tokenVault.write(token);
  await storage.set(ACCOUNT_KEY, account);
  useAccountStore.setState({ token, account });
  tabs.announceSession();
}

export async function keepAccount(account: Account): Promise<void> {
  if (useAccountStore.getState().account?.id !== account.id) return;
  useAccountStore.setState({ account });
  await storage.set(ACCOUNT_KEY, account);
  tabs.announceSession();
}

/** Training data stays on the device, under the account that it belongs to. */
export async function endSession(): Promise<void> {
  useAccountStore.setState({ token: null, account: null });
  await Promise.all([tokenVault.erase(), storage.remove([ACCOUNT_KEY])]);
  tabs.announceSession();
}
