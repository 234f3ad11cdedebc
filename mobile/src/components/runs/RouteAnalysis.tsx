import type { RunEntry } from '@athlete/core/api/training';
import { fitTrack, timelineOf } from '@athlete/core/track/measureRun';
import { splitsOf } from '@athlete/core/track/pace';
import type { TrackPoint } from '@athlete/core/track/trackMeter';
import type { DistanceUnit } from '@athlete/core/units';
import { useMemo, type ReactElement } from 'react';
import { PaceChart } from './PaceChart';
import { Splits } from './Splits';

interface RouteAnalysisProps {
  run: RunEntry;
  track: readonly TrackPoint[];
  unit: DistanceUnit;
  withChart?: boolean;
}

/** Splits and the pace chart. A run whose route does not match its distance has neither. */
export function RouteAnalysis({ run, track, unit, withChart }: RouteAnalysisProps): ReactElement | null {
  const timeline = useMemo(() => fitTrack(track, run.distanceM) && timelineOf(track, run), [track, run]);
  const splits = useMemo(() => splitsOf(timeline ?? [], unit), [timeline, unit]);
  if (!timeline) return null;
  return (
    <>
      <Splits splits={splits} unit={unit} />
      {withChart && <PaceChart timeline={timeline} unit={unit} />}
    </>
  );
}
