import * as Notifications from 'expo-notifications';
import { setRestAlarm } from './workoutSignals';

test('the first rest asks for permission though Android reports it denied, and the next does not nag', async () => {
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
  setRestAlarm(Date.now() + 60_000);
  setRestAlarm(Date.now() + 90_000);
  await new Promise((resolve) => setTimeout(resolve));

  expect(Notifications.getPermissionsAsync).toHaveBeenCalledTimes(2);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
