import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';

const REST_ALARM = 'rest-over';

export function signalSetDone(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => undefined);
}

/** A full buzz, since a light tap goes unnoticed in a pocket or on the floor. */
export function signalRestOver(): void {
  Vibration.vibrate();
}

let hasAsked = false;

async function mayNotify(): Promise<boolean> {
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(REST_ALARM, {
    name: 'Rest timer',
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Not `status`, which on Android is "denied" before anyone has been asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceAlarm(at: number | undefined): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(REST_ALARM);
  await Notifications.dismissNotificationAsync(REST_ALARM);
  if (at === undefined || !(await mayNotify()) || at <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: REST_ALARM,
    content: { title: 'Rest is over', body: 'Time for your next set.', sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: REST_ALARM },
  });
}

let latestChange = Promise.resolve();

/**
 * Sets the local notification for the end of a rest, or clears it. It shows only while the app is out of sight.
 * Changes wait their turn, so a Skip cannot overtake a permission prompt. The timer on screen works without it.
 */
export function setRestAlarm(at: number | undefined): void {
  latestChange = latestChange.then(() => replaceAlarm(at)).catch(() => undefined);
}
