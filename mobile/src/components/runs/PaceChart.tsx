import { paceProfile } from '@athlete/core/track/pace';
import type { Mark } from '@athlete/core/track/timeline';
import { describeDistance, describePace, METRES_PER, paceIn, type DistanceUnit } from '@athlete/core/units';
import { useMemo, type ReactElement } from 'react';
import { axisTicks } from '@/components/charts/axis';
import { Chart } from '@/components/charts/Chart';

/** Times the median pace. A wait at a crossing would otherwise flatten the rest of the line. */
const SLOWEST_DRAWN = 2;

export function PaceChart({
  timeline,
  unit,
}: {
  timeline: readonly Mark[];
  unit: DistanceUnit;
}): ReactElement | null {
  const points = useMemo(() => {
    const profile = paceProfile(timeline);
    const paces = profile.map(({ secPerKm }) => secPerKm).sort((a, b) => a - b);
    const slowestDrawn = SLOWEST_DRAWN * (paces[Math.floor(paces.length / 2)] ?? 0);
    return profile.map(({ distanceM, secPerKm }) => ({
      x: distanceM,
      y: Math.round(paceIn(Math.min(secPerKm, slowestDrawn), unit)),
      tick: describeDistance(distanceM, unit),
      label: `At ${describeDistance(distanceM, unit)}`,
      reading: describePace(secPerKm, unit),
    }));
  }, [timeline, unit]);
  if (points.length < 2) return null;

  const milestones = axisTicks(0, (timeline.at(-1)?.distanceM ?? 0) / METRES_PER[unit], 'decimal').map(
    (count) => ({
      x: count * METRES_PER[unit],
      tick: `${count} ${unit}`,
    }),
  );
  return <Chart title="Pace" form="line" tone="run" axis="pace" points={points} milestones={milestones} />;
}
