import { HIDDEN_END_M, hideEnds, routeLines } from '@athlete/core/track/routeLines';
import type { TrackPoint } from '@athlete/core/track/trackMeter';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { MAP_POINTS, RouteMap } from './RouteMap';

/** The map of a finished run, without its ends if the athlete hides them. */
export function FinishedMap({ track }: { track: readonly TrackPoint[] }): ReactElement | null {
  const hidesEnds = useAccount()?.hideRouteEnds ?? true;
  const [isRevealed, setIsRevealed] = useState(false);
  const isHiding = hidesEnds && !isRevealed;
  const lines = useMemo(() => routeLines(isHiding ? hideEnds(track) : track, MAP_POINTS), [track, isHiding]);
  if (track.length < 2) return null;

  return (
    <View>
      <RouteMap
        lines={lines}
        emptyMessage={
          isHiding ? `All of this route is within ${HIDDEN_END_M} m of its ends.` : 'No route to draw.'
        }
      />
      {hidesEnds && (
        <Row>
          <Fill>
            <Text variant="small" ink="muted">
              {isHiding ? `Start and end ${HIDDEN_END_M} m hidden` : 'Start and end are showing'}
            </Text>
          </Fill>
          <Button
            label={isHiding ? 'Show' : 'Hide'}
            look="plain"
            size="compact"
            onPress={() => setIsRevealed(isHiding)}
          />
        </Row>
      )}
    </View>
  );
}
