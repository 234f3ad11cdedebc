import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { RouteDrawing, StreetMapProps } from '@/device/mapShape';
import { useServerInfo } from '@/hooks/serverInfo';
import { colors, radius, space } from '@/theme';
import { RouteSketch } from './RouteSketch';

/** Enough for a smooth line at the size of a phone. */
export const MAP_POINTS = 1_000;
export const MAP_HEIGHT = 220;

// If Mapbox cannot be loaded, the sketch stays.
const StreetMap = lazy<ComponentType<StreetMapProps>>(() =>
  import('@/device/StreetMap').then(
    (loaded) => ({ default: loaded.StreetMap }),
    () => ({ default: () => null }),
  ),
);

interface RouteMapProps extends RouteDrawing {
  /** Shown when there is nothing to draw. */
  emptyMessage: string;
}

/** A route on Mapbox's map, or on a plain ground without a token or tiles. It grows into any spare height. */
export function RouteMap({ emptyMessage, ...drawing }: RouteMapProps): ReactElement {
  const token = useServerInfo()?.mapboxToken;
  const [hasStreets, setHasStreets] = useState(false);
  if (drawing.lines.length === 0 && !drawing.here) {
    return (
      <View style={[styles.frame, styles.empty]}>
        <Icon name="map-outline" size={28} ink="muted" />
        <Text variant="small" ink="muted" centered>
          {emptyMessage}
        </Text>
      </View>
    );
  }
  return (
    <View role="group" aria-label="Route map" style={styles.frame}>
      {token ? (
        <Suspense>
          <StreetMap {...drawing} token={token} onReady={setHasStreets} />
        </Suspense>
      ) : null}
      {!hasStreets && <RouteSketch {...drawing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: MAP_HEIGHT,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  empty: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
});
