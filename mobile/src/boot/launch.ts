import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { connectSession } from '@/api/client';
import { watchConnection } from '@/device/connectivity';
import { leaveAccount, refreshAccount } from '@/hooks/account';
import { restoreSession, useAccountStore } from '@/stores/account';
import { useGateStore } from '@/stores/gate';
import { showFailure } from '@/stores/toast';
import { upgradeStoredData } from './storeFormat';

/** Loads what the first screen needs from the device, and wires the app to the network. It never waits for the server. */
export async function launch(): Promise<() => void> {
  await upgradeStoredData();
  await Promise.all([restoreSession(), useGateStore.persist.rehydrate()]);

  connectSession({
    token: () => useAccountStore.getState().token,
    onTokenRefused: () => void leaveAccount().catch(showFailure),
    onForbidden: () => void refreshAccount(),
  });
  onlineManager.setEventListener(watchConnection);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void refreshAccount();
  });
  void refreshAccount();

  return () => appState.remove();
}
