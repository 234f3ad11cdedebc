import type { AccountChanges } from '@athlete/core/api/accounts';
import { getLocales } from 'expo-localization';

// Browsers report no measurement system, so the region decides on every platform.
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];
const POUND_REGIONS = ['US', 'LR', 'MM'];

export function unitsOfLocale(): Pick<AccountChanges, 'units' | 'weightUnit'> {
  const region = getLocales()[0].regionCode ?? '';
  return {
    units: MILE_REGIONS.includes(region) ? 'mi' : 'km',
    weightUnit: POUND_REGIONS.includes(region) ? 'lb' : 'kg',
  };
}

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
