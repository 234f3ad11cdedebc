import { storage } from '@/device/storage';

const FORMAT_KEY = 'format';

/** Entry n takes what the device holds from format n + 1 to the next. */
const UPGRADES: readonly (() => Promise<void>)[] = [];
const CURRENT_FORMAT = UPGRADES.length + 1;

export async function upgradeStoredData(): Promise<void> {
  const found = await storage.get<number>(FORMAT_KEY);
  if (found === undefined) return storage.set(FORMAT_KEY, CURRENT_FORMAT);
  if (found > CURRENT_FORMAT)
    throw new Error('This device holds data from a newer version of the app. Update the app to open it.');

  for (const [index, upgrade] of UPGRADES.entries()) {
    if (index + 1 < found) continue;
    await upgrade();
    await storage.set(FORMAT_KEY, index + 2);
  }
}
