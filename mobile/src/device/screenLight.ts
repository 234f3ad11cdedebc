import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'run';

/** Stops the screen from locking by itself, where the system allows that. Returns a way to let it. */
export function keepScreenOn(): () => void {
  const holding = activateKeepAwakeAsync(TAG).catch(() => undefined);
  return () => void holding.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
}
