import type { WeekTotals } from '@athlete/core/api/progress';
import { formatNumber } from '@athlete/core/text';
import { METRES_PER, weightIn } from '@athlete/core/units';
import type { ReactElement } from 'react';
import { StatTile, TileRow } from '@/components/ui/StatTile';
import { useUnits } from '@/hooks/account';

/** At most six characters, which is what a third of a small phone holds. */
function shortFigure(value: number): string {
  if (value >= 999_500) return `${(value / 1e6).toFixed(1)}M`;
  if (value >= 99_999.5) return `${Math.round(value / 1_000)}k`;
  return formatNumber(value < 1_000 ? Math.round(value * 10) / 10 : Math.round(value));
}

export function TotalTiles({ weeks }: { weeks: readonly WeekTotals[] }): ReactElement {
  const { units, weightUnit } = useUnits();
  const sum = (read: (week: WeekTotals) => number): number =>
    weeks.reduce((total, week) => total + read(week), 0);
  return (
    <TileRow>
      <StatTile
        tone="accent"
        label="Sessions"
        value={shortFigure(sum(({ workouts, runs }) => workouts + runs))}
      />
      <StatTile
        tone="run"
        label={`${units} run`}
        value={shortFigure(sum(({ distanceM }) => distanceM) / METRES_PER[units])}
      />
      <StatTile
        tone="workout"
        label={`${weightUnit} lifted`}
        value={shortFigure(
          weightIn(
            sum(({ volumeKg }) => volumeKg),
            weightUnit,
          ),
        )}
      />
    </TileRow>
  );
}
