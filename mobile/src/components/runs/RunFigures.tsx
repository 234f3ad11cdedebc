import type { RunEntry } from '@athlete/core/api/training';
import { describeDate } from '@athlete/core/calendar';
import { titleOf } from '@athlete/core/progress/log';
import type { Mark } from '@athlete/core/track/timeline';
import {
  describeClock,
  describeDistance,
  describePace,
  paceSecPerKm,
  type DistanceUnit,
} from '@athlete/core/units';
import type { ReactElement } from 'react';
import { EntryHeadline } from '@/components/log/EntryHeadline';
import { StatTile, TileRow } from '@/components/ui/StatTile';

const SOURCES: Record<RunEntry['source'], string> = {
  gps: 'GPS',
  manual: 'Entered by hand',
  import: 'Imported',
};

function figuresOf({ distanceM, movingSec }: Mark, unit: DistanceUnit): Record<string, string> {
  return {
    Distance: describeDistance(distanceM, unit),
    'Moving time': describeClock(movingSec),
    'Average pace': describePace(paceSecPerKm(distanceM, movingSec), unit),
  };
}

export function RunHeadline({ run, unit }: { run: RunEntry; unit: DistanceUnit }): ReactElement {
  return (
    <EntryHeadline
      kind="run"
      title={titleOf(run)}
      subtitle={`${describeDate(run.date, 'full')} · ${SOURCES[run.source]}`}
      figures={figuresOf(run, unit)}
    />
  );
}

/** The headline's figures in one row, where the room is needed for controls. */
export function RunTotals({ totals, unit }: { totals: Mark; unit: DistanceUnit }): ReactElement {
  return (
    <TileRow>
      {Object.entries(figuresOf(totals, unit)).map(([label, value]) => (
        <StatTile key={label} tone="run" label={label} value={value} />
      ))}
    </TileRow>
  );
}
