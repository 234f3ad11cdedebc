import { paceProfile } from '@athlete/core/track/pace';
import type { Mark } from '@athlete/core/track/timeline';
import { formatDistance, formatPace, METRES_PER, type DistanceUnit } from '@athlete/core/units';
import { useMemo, type ReactElement } from 'react';
import { Chart } from '@/components/charts/Chart';

export function PaceChart({
  timeline,
  unit,
}: {
  timeline: readonly Mark[];
  unit: DistanceUnit;
}): ReactElement | null {
  const points = useMemo(
    () =>
      paceProfile(timeline).map(({ distanceM, secPerKm }) => ({
        x: distanceM,
        y: Math.round((secPerKm * METRES_PER[unit]) / METRES_PER.km),
        tick: formatDistance(distanceM, unit),
        label: `At ${formatDistance(distanceM, unit)}`,
        reading: formatPace(secPerKm, unit),
      })),
    [timeline, unit],
  );
  return points.length < 2 ? null : <Chart title="Pace" form="line" tone="run" axis="pace" points={points} />;
}
