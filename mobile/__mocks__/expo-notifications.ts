export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationChannelAsync = jest.fn().mockResolvedValue(null);
// As Android 13 answers before the first prompt.
let permission = { status: 'denied', granted: false, canAskAgain: true };
export const getPermissionsAsync = jest.fn(async () => permission);
export const requestPermissionsAsync = jest.fn(
  async () => (permission = { ...permission, status: 'granted', granted: true }),
);
export const scheduleNotificationAsync = jest.fn().mockResolvedValue('scheduled');
export const cancelScheduledNotificationAsync = jest.fn().mockResolvedValue(undefined);
export const dismissNotificationAsync = jest.fn().mockResolvedValue(undefined);
