import { describeClock } from '@athlete/core/units';

/** `clock` and `pace` are in seconds. A pace runs downwards, so that faster is higher. */
export type AxisKind = 'whole' | 'decimal' | 'clock' | 'pace';

const MAX_INTERVALS = 4;
const CLOCK_STEPS = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1_800, 3_600];
const isTime = (kind: AxisKind): boolean => kind === 'clock' || kind === 'pace';

function roundStep(atLeast: number, kind: AxisKind): number {
  const clockStep = isTime(kind) ? CLOCK_STEPS.find((step) => step >= atLeast) : undefined;
  const least = Math.max(atLeast, kind === 'decimal' ? 0.5 : 1);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return clockStep ?? magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= least) ?? 10);
}

/** Round values that enclose `low` to `high`, at least two, from the foot of the chart to its top. */
export function axisTicks(low: number, high: number, kind: AxisKind): number[] {
  const step = roundStep((high - low || high / 5) / MAX_INTERVALS, kind);
  // A level line gets room on both sides.
  const margin = low === high ? step : 0;
  const first = Math.max(0, Math.floor((low - margin) / step));
  const last = Math.ceil((high + margin) / step);
  const ticks = Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
  return kind === 'pace' ? ticks.reverse() : ticks;
}

export function tickLabel(value: number, kind: AxisKind): string {
  if (isTime(kind)) return describeClock(value);
  return value >= 1_000 && value % 100 === 0 ? `${value / 1_000}k` : String(value);
}
