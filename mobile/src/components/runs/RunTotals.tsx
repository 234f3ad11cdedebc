import type { Mark } from '@athlete/core/track/timeline';
import {
  formatClock,
  formatDistance,
  formatPace,
  paceSecPerKm,
  type DistanceUnit,
} from '@athlete/core/units';
import type { ReactElement } from 'react';
import { StatTile, TileRow } from '@/components/ui/StatTile';

export function RunTotals({ totals, unit }: { totals: Mark; unit: DistanceUnit }): ReactElement {
  const { distanceM, movingSec } = totals;
  return (
    <TileRow>
      <StatTile tone="run" label="Distance" value={formatDistance(distanceM, unit)} />
      <StatTile tone="run" label="Moving time" value={formatClock(movingSec)} />
      <StatTile
        tone="run"
        label="Average pace"
        value={formatPace(paceSecPerKm(distanceM, movingSec), unit)}
      />
    </TileRow>
  );
}
