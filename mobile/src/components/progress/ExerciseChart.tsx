import type { ExerciseTrend } from '@athlete/core/api/progress';
import { daysBetween, describeDate } from '@athlete/core/calendar';
import { exerciseKey } from '@athlete/core/exercises/names';
import { EXERCISE_MEASURES, type ExerciseMeasure } from '@athlete/core/progress/records';
import { describeMeasure, MEASURE_LABELS } from '@athlete/core/progress/wording';
import { METRES_PER, weightIn, type UnitChoice } from '@athlete/core/units';
import { useMemo, useState, type ReactElement } from 'react';
import type { AxisKind } from '@/components/charts/axis';
import { Chart } from '@/components/charts/Chart';
import { ChoiceChip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useUnits } from '@/hooks/account';
import { useOpenEntry } from '@/hooks/openEntry';
import { TrendChooser } from './TrendChooser';

interface Scale {
  title: string;
  axis: AxisKind;
  plot: (value: number) => number;
}

const asItIs = (value: number): number => value;

/** The axis is in the unit of the readings: a carry's distance in metres, and a ride's in kilometres or miles. */
function scaleFor(
  measure: ExerciseMeasure,
  trend: ExerciseTrend | undefined,
  { units, weightUnit }: UnitChoice,
): Scale {
  switch (measure) {
    case 'weightKg':
    case 'estimatedMaxKg':
      return {
        title: `Exercise weight (${weightUnit})`,
        axis: 'decimal',
        plot: (kg) => weightIn(kg, weightUnit),
      };
    case 'reps':
      return { title: 'Exercise reps', axis: 'whole', plot: asItIs };
    case 'seconds':
      return { title: 'Exercise time', axis: 'clock', plot: asItIs };
    case 'distanceM':
      return trend?.points.some(({ distanceM = 0 }) => distanceM >= METRES_PER.km)
        ? {
            title: `Exercise distance (${units})`,
            axis: 'decimal',
            plot: (metres) => metres / METRES_PER[units],
          }
        : { title: 'Exercise distance (m)', axis: 'whole', plot: asItIs };
  }
}

export function ExerciseChart({ trends }: { trends: readonly ExerciseTrend[] }): ReactElement {
  const choice = useUnits();
  const openEntry = useOpenEntry();
  const [wantedName, setWantedName] = useState('');
  const [wantedMeasure, setWantedMeasure] = useState<ExerciseMeasure>();

  const trend = trends.find(({ name }) => exerciseKey(name) === exerciseKey(wantedName)) ?? trends[0];
  const measures = EXERCISE_MEASURES.filter((measure) => trend?.points.some((point) => measure in point));
  const measure = measures.find((offered) => offered === wantedMeasure) ?? measures[0] ?? 'weightKg';
  const { title, axis, plot } = useMemo(() => scaleFor(measure, trend, choice), [measure, trend, choice]);

  const points = useMemo(() => {
    const sessions = trend?.points ?? [];
    const [first = '', last = ''] = [sessions[0]?.date, sessions.at(-1)?.date];
    const tickStyle = daysBetween(first, last) > 365 ? 'monthYear' : 'dayMonth';
    return sessions.flatMap(({ [measure]: value, date, workoutId }) =>
      value === undefined
        ? []
        : {
            workoutId,
            x: daysBetween(first, date),
            y: plot(value),
            get tick() {
              return describeDate(date, tickStyle);
            },
            get label() {
              return describeDate(date, 'full');
            },
            get reading() {
              return describeMeasure(measure, value, choice);
            },
          },
    );
  }, [trend, measure, plot, choice]);

  return (
    <Chart
      title={title}
      form="line"
      axis={axis}
      tone="accent"
      points={points}
      emptyMessage="Log some sets in this period to follow an exercise here."
      onOpen={(index) => points[index] && openEntry('workout', points[index].workoutId)}
    >
      {trend && (
        <>
          <TrendChooser trends={trends} chosen={trend.name} onChoose={setWantedName} />
          <Row wrap gap="xs">
            {measures.map((offered) => (
              <ChoiceChip
                key={offered}
                label={MEASURE_LABELS[offered]}
                selected={offered === measure}
                onPress={() => setWantedMeasure(offered)}
              />
            ))}
          </Row>
        </>
      )}
    </Chart>
  );
}
