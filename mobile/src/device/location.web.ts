import type { Fix } from '@athlete/core/api/runs';
import type { DeviceLocation } from './locationShape';

// expo-location's watch confuses its ids and drops errors in a browser.
function watch(onFix: (fix: Fix) => void, onRefused?: () => void): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords, timestamp }) =>
      onFix({ lat: coords.latitude, lng: coords.longitude, t: timestamp, acc: coords.accuracy }),
    (error) => error.code === error.PERMISSION_DENIED && onRefused?.(),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}

let receiver: ((fixes: Fix[]) => Promise<void>) | undefined;
let stopWatching: (() => void) | undefined;

export const location: DeviceLocation = {
  // The browser shows its prompt when the preview starts, and never locates a page that is out of sight.
  async readAccess() {
    if (!isSecureContext) return 'plainHttp';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' ? 'denied' : 'foregroundOnly';
  },

  preview: watch,

  deliverTo(receive) {
    receiver = receive;
  },

  startTracking() {
    stopWatching?.();
    stopWatching = watch((fix) => void receiver?.([fix]));
    return Promise.resolve();
  },

  stopTracking() {
    stopWatching?.();
    stopWatching = undefined;
    return Promise.resolve();
  },
};
