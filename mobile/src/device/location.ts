import type { Fix } from '@athlete/core/api/runs';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { tones } from '@/theme';
import type { DeviceLocation } from './locationShape';

const RUN_TASK = 'run-location';

const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, t: timestamp, acc: coords.accuracy };
}

export const location: DeviceLocation = {
  async readAccess(ask) {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    let permission = await Location.getForegroundPermissionsAsync();
    if (ask && !permission.granted) permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';
    if (permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced')
      return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'full' : 'foregroundOnly';
  },

  async widenAccess(access) {
    if (access === 'off' && Platform.OS === 'android') {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    if (access === 'foregroundOnly' && (await Location.getBackgroundPermissionsAsync()).canAskAgain) {
      await Location.requestBackgroundPermissionsAsync();
      return;
    }
    return Linking.openSettings();
  },

  preview(onFix, onRefused) {
    const watching = Location.watchPositionAsync(EVERY_SECOND, (position) => onFix(toFix(position))).catch(
      onRefused,
    );
    return () => void watching.then((watch) => watch?.remove());
  },

  deliverTo(receive) {
    // An error brings no fixes, and the recorder notices their absence.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(RUN_TASK, ({ data }) =>
      receive((data?.locations ?? []).map(toFix)),
    );
  },

  async startTracking() {
    await location.stopTracking();
    await Location.startLocationUpdatesAsync(RUN_TASK, {
      ...EVERY_SECOND,
      activityType: Location.ActivityType.Fitness,
      // iOS would otherwise stop for good at the first red light.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your run',
        notificationBody: 'Tap to see your distance and pace.',
        notificationColor: tones.run.fill,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(RUN_TASK))
      await Location.stopLocationUpdatesAsync(RUN_TASK);
  },
};
