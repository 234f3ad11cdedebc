import { formatNumber } from './text';

export type DistanceUnit = 'km' | 'mi';
export type MassUnit = 'kg' | 'lb';

export interface UnitChoice {
  units: DistanceUnit;
  weightUnit: MassUnit;
}

export const METRES_PER: Record<DistanceUnit, number> = { km: 1_000, mi: 1_609.34 };
export const KILOGRAMS_PER: Record<MassUnit, number> = { kg: 1, lb: 0.45359237 };

/** Below this, GPS noise outweighs the distance and a pace means nothing. */
const MIN_PACE_DISTANCE_M = 50;

export function paceSecPerKm(distanceM: number, movingSec: number): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : movingSec / (distanceM / METRES_PER.km);
}

/** "25:00" or "1:05:00". The total is rounded before it is split, so 299.6 s is 5:00. */
export function describeClock(seconds: number): string {
  const total = Math.round(seconds);
  const hours = Math.floor(total / 3_600);
  const minutes = Math.floor(total / 60) % 60;
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(total % 60)}`;
}

/** "45 min" or "1 h 5 min". */
export function describeMinutes(minutes: number): string {
  const total = Math.round(minutes);
  if (total < 60) return `${total} min`;
  return `${Math.floor(total / 60)} h${total % 60 === 0 ? '' : ` ${total % 60} min`}`;
}

/** "5.00", for where the unit is shown apart. */
export function distanceFigure(distanceM: number, unit: DistanceUnit): string {
  // toFixed alone would round 1,005 m down, since 1.005 is a hair less in binary.
  return (Math.round((distanceM * 100) / METRES_PER[unit]) / 100).toFixed(2);
}

/** "5.00 km". */
export function describeDistance(distanceM: number, unit: DistanceUnit): string {
  return `${distanceFigure(distanceM, unit)} ${unit}`;
}

/** Seconds a kilometre or a mile. */
export function paceIn(secPerKm: number, unit: DistanceUnit): number {
  return (secPerKm * METRES_PER[unit]) / METRES_PER.km;
}

/** "5:00", or a dash while there is no pace. */
export function paceFigure(secPerKm: number | null, unit: DistanceUnit): string {
  return secPerKm === null ? '–:––' : describeClock(paceIn(secPerKm, unit));
}

/** "5:00 /km". */
export function describePace(secPerKm: number | null, unit: DistanceUnit): string {
  return `${paceFigure(secPerKm, unit)} /${unit}`;
}

/** The weight in `unit` to two decimals, which is finer than any plate. */
export function weightIn(weightKg: number, unit: MassUnit): number {
  return Math.round((weightKg / KILOGRAMS_PER[unit]) * 100) / 100;
}

/** "62.5 kg". */
export function describeWeight(weightKg: number, unit: MassUnit): string {
  return `${formatNumber(weightIn(weightKg, unit))} ${unit}`;
}
