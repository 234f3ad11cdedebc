import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Drawing } from '@/device/Drawing';
import { colors, radius, space, tones, typeScale } from '@/theme';
import { axisTicks, tickLabel, type AxisKind } from './axis';
import {
  layOutChart,
  nearestSpot,
  placeMilestones,
  placeTicks,
  type ChartLook,
  type ChartPoint,
  type Milestone,
} from './layout';

const HEIGHT = 150;
const AXIS_WIDTH = 40;
/** Room for a tick such as "14 Dec", and for one such as "Dec 2026". */
const TICK_WIDTHS = { short: 48, long: 64 };
const MARKER_SIZE = 14;
/** A finger that moves less than this is tapping, not sliding. */
const TAP_SLOP = 8;
const LABEL = { variant: 'caption', ink: 'muted', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

interface PlotProps extends ChartLook {
  /** What a screen reader says for the picture. */
  description: string;
  points: readonly ChartPoint[];
  milestones?: readonly Milestone[];
  axis: AxisKind;
  chosen: number;
  onSlide: (index: number) => void;
  onTap: (index: number) => void;
}

/** Skia draws the grid and the data. Labels and the marker are ordinary views, so choosing a point repaints nothing. */
export function Plot({
  description,
  points,
  milestones,
  axis,
  form,
  tone,
  partTone,
  chosen,
  onSlide,
  onTap,
}: PlotProps): ReactElement {
  const [width, setWidth] = useState(0);
  const touch = useRef({ startX: 0, leftEdge: 0, slid: false });
  const { ticks, spots, tickYs, marks } = useMemo(() => {
    const values = points.map(({ y }) => y);
    const ticks = axisTicks(form === 'bars' ? 0 : Math.min(...values), Math.max(...values), axis);
    // Until the width is known there is nothing to lay out.
    return { ticks, ...layOutChart(width > 0 ? points : [], ticks, { form, tone, partTone }, width, HEIGHT) };
  }, [points, axis, form, tone, partTone, width]);
  const marker = spots[chosen];
  const bandWidth = form === 'line' ? 2 : Math.min(Math.max(width / points.length, 3), 40);
  const passed = milestones && placeMilestones(milestones, points, width);
  const named = passed ?? points;
  const tickWidth = TICK_WIDTHS[(named.at(-1)?.tick.length ?? 0) > 6 ? 'long' : 'short'];
  const indexAt = ({ nativeEvent }: GestureResponderEvent): number =>
    nearestSpot(spots, nativeEvent.pageX - touch.current.leftEdge);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.plot}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        touch.current = { startX: pageX, leftEdge: pageX - locationX, slid: false };
      }}
      onResponderMove={(event) => {
        touch.current.slid ||= Math.abs(event.nativeEvent.pageX - touch.current.startX) > TAP_SLOP;
        if (touch.current.slid) onSlide(indexAt(event));
      }}
      onResponderRelease={(event) => !touch.current.slid && onTap(indexAt(event))}
    >
      {width > 0 && (
        <View aria-hidden style={styles.content}>
          {marker && <View style={[styles.band, { left: marker.x - bandWidth / 2, width: bandWidth }]} />}
          <Drawing
            width={width}
            height={HEIGHT}
            marks={marks}
            whenUnavailable={
              <Text variant="small" ink="secondary" centered style={styles.unavailable}>
                The picture needs a connection. Its figures are in the list.
              </Text>
            }
          />
          {marker && form === 'line' && (
            <View style={[styles.marker, { left: marker.x, top: marker.y, borderColor: tones[tone].ink }]} />
          )}
          {ticks.map((tick, index) => (
            <Text key={tick} {...LABEL} style={[styles.yLabel, { top: tickYs[index] }]}>
              {tickLabel(tick, axis)}
            </Text>
          ))}
          {placeTicks(passed ?? spots, width, tickWidth).map(({ index, left }) => (
            <Text key={index} {...LABEL} centered style={[styles.xLabel, { left, width: tickWidth }]}>
              {named[index]?.tick}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const LINE = typeScale.caption.lineHeight;

const styles = StyleSheet.create({
  plot: { height: HEIGHT + LINE, marginLeft: AXIS_WIDTH, userSelect: 'none' },
  content: { flex: 1, pointerEvents: 'none' },
  band: {
    position: 'absolute',
    top: 0,
    height: HEIGHT,
    borderRadius: space.xs,
    backgroundColor: colors.input,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  yLabel: {
    position: 'absolute',
    left: -AXIS_WIDTH - 12,
    width: AXIS_WIDTH + 6,
    marginTop: -LINE / 2,
    textAlign: 'right',
  },
  xLabel: { position: 'absolute', top: HEIGHT },
  unavailable: { position: 'absolute', top: HEIGHT / 3, width: '100%' },
});
