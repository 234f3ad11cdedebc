import type { Fix } from '@athlete/core/api/runs';
import { START_MS } from '../../core/test/traces';

export { leg, START_MS } from '../../core/test/traces';

export function setClock(second: number): void {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS + second * 1_000);
}

/** Calls the location task as the system does, with a batch that ends now. */
export async function deliverFixes(fixes: Fix[]): Promise<void> {
  const [, task] = require('expo-task-manager').defineTask.mock.lastCall;
  setClock((Math.max(...fixes.map(({ t }) => t)) - START_MS) / 1_000);
  const locations = fixes.map(({ lat, lng, t, acc }) => ({
    coords: { latitude: lat, longitude: lng, accuracy: acc },
    timestamp: t,
  }));
  await task({ data: { locations }, error: null });
}

/** The stand-in location service of the current launch. */
export function phoneLocation(): typeof import('../__mocks__/expo-location') {
  return require('expo-location');
}
