export const AndroidImportance = { HIGH: 6 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationChannelAsync = jest.fn().mockResolvedValue(null);
export const getPermissionsAsync = jest.fn().mockResolvedValue({ status: 'undetermined', granted: false });
export const requestPermissionsAsync = jest.fn().mockResolvedValue({ status: 'granted', granted: true });
export const scheduleNotificationAsync = jest.fn().mockResolvedValue('scheduled');
export const cancelScheduledNotificationAsync = jest.fn().mockResolvedValue(undefined);
export const dismissNotificationAsync = jest.fn().mockResolvedValue(undefined);
