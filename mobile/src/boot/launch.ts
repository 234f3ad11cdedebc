import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { connectSession } from '@/api/client';
import { watchConnection } from '@/device/connectivity';
import { keepAppOffline } from '@/device/offlineShell';
import { tabs } from '@/device/tabs';
import { followOtherTab, leaveAccount, refreshAccount } from '@/hooks/account';
import { queryClient } from '@/hooks/queryClient';
import { forgetFeed, restoreFeed } from '@/hooks/storedFeed';
import { restoreSession, useAccountStore } from '@/stores/account';
import { useGateStore } from '@/stores/gate';
import { superviseLiveRun } from '@/stores/liveRun/store';
import { setReportTarget } from '@/stores/report';
import { showFailure } from '@/stores/toast';
import { startTrainingSync } from '@/stores/training/store';
import { superviseDrafts } from '@/stores/workoutDrafts';
import { upgradeStoredData } from './storeFormat';

/** The cache holds one athlete's likes, blocks and chats, which the next person must not see. */
function forgetOnSignOut(): () => void {
  return useAccountStore.subscribe(({ account }, before) => {
    if (!before.account || account?.id === before.account.id) return;
    setReportTarget(null);
    forgetFeed().catch(showFailure);
    // A query that began with a copy from a list would be reset to that copy.
    queryClient.removeQueries({ predicate: (query) => query.resetState.data !== undefined });
    // Emptied at once, but read again only after the athlete's screens have closed.
    queryClient
      .getQueryCache()
      .getAll()
      .forEach((query) => query.reset());
    setTimeout(() => void queryClient.refetchQueries({ type: 'active' }));
  });
}

/** Loads what the first screen needs from the device, and wires the app to the network. It never waits for the server. */
export async function launch(): Promise<() => void> {
  await tabs.claimStore();
  if (tabs.holdsStore()) await upgradeStoredData();
  const [stopStoringFeed] = await Promise.all([
    restoreFeed(),
    restoreSession(),
    useGateStore.persist.rehydrate(),
  ]);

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
  keepAppOffline();

  const stops = [
    stopStoringFeed,
    () => appState.remove(),
    forgetOnSignOut(),
    tabs.watchSession(() => void followOtherTab().catch(showFailure)),
    ...(tabs.holdsStore() ? [startTrainingSync(), superviseLiveRun(), superviseDrafts()] : []),
  ];
  return () => stops.forEach((stop) => stop());
}
