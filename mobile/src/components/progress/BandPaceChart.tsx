import type { BandPace } from '@athlete/core/api/progress';
import { describeDate } from '@athlete/core/calendar';
import { DISTANCE_LABELS } from '@athlete/core/progress/wording';
import { describeDistance, describePace, paceIn } from '@athlete/core/units';
import { useMemo, type ReactElement } from 'react';
import { Chart } from '@/components/charts/Chart';
import { useUnits } from '@/hooks/account';
import { useOpenEntry } from '@/hooks/openEntry';

const BAND_TICKS = { '1k': '1K+', '5k': '5K+', '10k': '10K+', half: 'Half+', marathon: 'Full+' } as const;

export function BandPaceChart({ bestPaces }: { bestPaces: readonly BandPace[] }): ReactElement {
  const { units } = useUnits();
  const openEntry = useOpenEntry();
  const points = useMemo(
    () =>
      bestPaces.map(({ band, paceSecPerKm, distanceM, date }, index) => ({
        x: index,
        y: paceIn(paceSecPerKm, units),
        tick: BAND_TICKS[band],
        label: `${DISTANCE_LABELS[band]}+ · ${describeDistance(distanceM, units)} on ${describeDate(date, 'dayMonthYear')}`,
        reading: describePace(paceSecPerKm, units),
      })),
    [bestPaces, units],
  );

  return (
    <Chart
      title="Best pace by distance"
      form="line"
      axis="pace"
      tone="info"
      points={points}
      emptyMessage="Run 1 km or more in this period to set a pace."
      onOpen={(index) => bestPaces[index] && openEntry('run', bestPaces[index].runId)}
    />
  );
}
