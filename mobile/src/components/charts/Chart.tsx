import { pluralize } from '@athlete/core/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/theme';
import type { AxisKind } from './axis';
import type { ChartLook, ChartPoint, Milestone } from './layout';
import { Plot } from './Plot';
import { PointList } from './PointList';

interface ChartProps extends ChartLook {
  title: string;
  /** In rising order of `x`, with `y` in the unit shown. Memoize them: new points mean a repaint. */
  points: readonly ChartPoint[];
  milestones?: readonly Milestone[];
  axis: AxisKind;
  /** Stands in for a chart without points. */
  emptyMessage?: string;
  /** Opens what a point stands for. A first tap chooses the point, and a second opens it. */
  onOpen?: (index: number) => void;
  /** Controls or a legend, under the title. */
  children?: ReactNode;
}

/** A titled card with a bar or line chart, the reading of the chosen point, and the same figures as a list. */
export function Chart({ title, points, emptyMessage, onOpen, children, ...look }: ChartProps): ReactElement {
  const [asList, setAsList] = useState(false);
  const [choice, setChoice] = useState<{ among: readonly ChartPoint[]; index: number }>();
  const picked = choice?.among === points ? choice.index : undefined;
  const chosen = picked ?? points.length - 1;
  const point = points[chosen];
  // One value is no picture, so its reading stands alone.
  const hasPicture = points.length > 1;
  const choose = (index: number): void => setChoice({ among: points, index });

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row>
        <Fill>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
        </Fill>
        {hasPicture && (
          <IconButton
            icon={asList ? 'stats-chart-outline' : 'list-outline'}
            label={`Show ${title} as a ${asList ? 'chart' : 'list'}`}
            ink="accent"
            style={styles.toggle}
            onPress={() => setAsList(!asList)}
          />
        )}
      </Row>
      {children}
      {!point && <Text ink="muted">{emptyMessage}</Text>}
      {hasPicture && asList && <PointList points={points} onOpen={onOpen} />}
      {hasPicture && !asList && (
        <Plot
          {...look}
          description={describe(title, points, look.axis)}
          points={points}
          chosen={chosen}
          onSlide={choose}
          onTap={(index) => (index === picked ? onOpen?.(index) : choose(index))}
        />
      )}
      {point && !(hasPicture && asList) && (
        <ListRow
          title={point.reading}
          detail={point.label}
          onPress={onOpen && (() => onOpen(chosen))}
          style={styles.reading}
        />
      )}
    </Card>
  );
}

function describe(title: string, points: readonly ChartPoint[], axis: AxisKind): string {
  const isPace = axis === 'pace';
  const peak = points.reduce((best, point) =>
    (isPace ? point.y < best.y : point.y > best.y) ? point : best,
  );
  const span = `${pluralize(points.length, 'value')} from ${points[0]?.tick} to ${points.at(-1)?.tick}`;
  return `${title}: a chart of ${span}. ${isPace ? 'Fastest' : 'Highest'}: ${peak.reading}, ${peak.label}.`;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.divider },
  toggle: { margin: -space.sm - 2 },
  reading: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
});
