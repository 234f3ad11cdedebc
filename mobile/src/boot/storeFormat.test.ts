import { storage } from '@/device/storage';
import { upgradeStoredData } from './storeFormat';

test('a new phone is stamped with the format, and data from a newer app is left alone', async () => {
  await upgradeStoredData();
  expect(await storage.get('format')).toBe(1);

  await storage.set('format', 99);
  await expect(upgradeStoredData()).rejects.toThrow('Update the app');
  expect(await storage.get('format')).toBe(99);
});
