import { longitudeNear } from '@athlete/core/track/geo';
import { countWholeSplits, splitAt } from '@athlete/core/track/pace';
import { routeLines } from '@athlete/core/track/routeLines';
import type { DistanceUnit } from '@athlete/core/units';
import { memo, type ReactElement } from 'react';
import { useLiveRunStore } from '@/stores/liveRun/store';
import { MAP_POINTS, RouteMap } from './RouteMap';
import { Splits } from './Splits';

/** Redraws with each new point at first, and less often as the route grows and a point becomes too small to see. */
export const LiveMap = memo(function LiveMap(): ReactElement {
  useLiveRunStore(({ reading }) => Math.floor(Math.log1p(reading.track.length) * (MAP_POINTS / 4)));
  const { track } = useLiveRunStore.getState().reading;
  const [first, last] = [track[0], track.at(-1)];
  const here = first && last && { lat: last.lat, lng: longitudeNear(last.lng, first.lng) };
  return (
    <RouteMap
      lines={routeLines(track, MAP_POINTS)}
      here={here}
      emptyMessage="Your route appears as you move."
    />
  );
});

/** The finished splits, newest first. Redraws only when there is a new one. */
export const LiveSplits = memo(function LiveSplits({ unit }: { unit: DistanceUnit }): ReactElement {
  const length = useLiveRunStore(({ reading }) => countWholeSplits(reading.distanceM, unit));
  const { track } = useLiveRunStore.getState().reading;
  return (
    <Splits splits={Array.from({ length }, (_, index) => splitAt(track, length - index, unit))} unit={unit} />
  );
});
