import { offsetFrom, type Position } from '@athlete/core/track/geo';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { MAP_PADDING, ROUTE_LOOK, cornersOf, type RouteDrawing } from '@/device/mapShape';
import { colors, tones } from '@/theme';

const GRID_STEP = 36;

/** Faint squares around the centre, so that a lone dot reads as a place on a map. */
function gridPath(width: number, height: number): string {
  const across = (length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / GRID_STEP) },
      (_, index) => ((length / 2) % GRID_STEP) + index * GRID_STEP,
    );
  return [
    ...across(width).map((x) => `M${x} 0V${height}`),
    ...across(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** A route on a plain ground, for when there is no street map. */
export function RouteSketch({ lines, here }: RouteDrawing): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [[west, south], [east, north]] = cornersOf({ lines, here });
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const reach = offsetFrom(centre, { lat: north, lng: east });
  const scale = Math.min((width / 2 - MAP_PADDING) / reach.east, (height / 2 - MAP_PADDING) / reach.north);
  const place = (position: Position): [number, number] => {
    const offset = offsetFrom(centre, position);
    return [width / 2 + offset.east * scale, height / 2 - offset.north * scale];
  };
  const [cx, cy] = here ? place(here) : [];

  return (
    <View style={styles.ground} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {scale > 0 && (
        <Svg width={width} height={height}>
          <Path d={gridPath(width, height)} stroke={colors.divider} />
          {lines.map(({ dashed, positions }, index) => (
            <Polyline
              key={index}
              points={positions.map(place).join(' ')}
              fill="none"
              stroke={ROUTE_LOOK.color}
              strokeWidth={ROUTE_LOOK.width}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeDasharray={dashed ? ROUTE_LOOK.dashes.map((dash) => dash * ROUTE_LOOK.width) : undefined}
            />
          ))}
          {here && <Circle cx={cx} cy={cy} r={ROUTE_LOOK.hereRadius * 3} fill={tones.run.tint} />}
          {here && <Circle cx={cx} cy={cy} r={ROUTE_LOOK.hereRadius} fill={ROUTE_LOOK.hereColor} />}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
});
