import type { ExerciseTrend } from '@athlete/core/api/progress';
import { daysBetween, describeDate } from '@athlete/core/calendar';
import { exerciseKey } from '@athlete/core/exercises/names';
import { EXERCISE_MEASURES, type ExerciseMeasure } from '@athlete/core/progress/records';
import { describeMeasure, MEASURE_LABELS } from '@athlete/core/progress/wording';
import { weightIn } from '@athlete/core/units';
import { useMemo, useState, type ReactElement } from 'react';
import type { AxisKind } from '@/components/charts/axis';
import { Chart } from '@/components/charts/Chart';
import { ChoiceChip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useUnits } from '@/hooks/account';
import { useOpenEntry } from '@/hooks/openEntry';
import { TrendChooser } from './TrendChooser';

const AXES: Record<ExerciseMeasure, AxisKind> = {
  weightKg: 'decimal',
  estimatedMaxKg: 'decimal',
  reps: 'whole',
  seconds: 'clock',
  distanceM: 'whole',
};

export function ExerciseChart({ trends }: { trends: readonly ExerciseTrend[] }): ReactElement {
  const choice = useUnits();
  const openEntry = useOpenEntry();
  const [wantedName, setWantedName] = useState('');
  const [wantedMeasure, setWantedMeasure] = useState<ExerciseMeasure>();

  const trend = trends.find(({ name }) => exerciseKey(name) === exerciseKey(wantedName)) ?? trends[0];
  const measures = EXERCISE_MEASURES.filter((measure) => trend?.points.some((point) => measure in point));
  const measure = measures.find((offered) => offered === wantedMeasure) ?? measures[0] ?? 'weightKg';
  const isWeight = AXES[measure] === 'decimal';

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
            y: isWeight ? weightIn(value, choice.weightUnit) : value,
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
  }, [trend, measure, isWeight, choice]);

  return (
    <Chart
      title={isWeight ? `Exercise weight (${choice.weightUnit})` : 'Exercise progress'}
      form="line"
      axis={AXES[measure]}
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
