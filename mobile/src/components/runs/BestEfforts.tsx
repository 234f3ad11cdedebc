import { EFFORT_DISTANCES_M } from '@athlete/core/api/runConstants';
import type { BestEffort } from '@athlete/core/api/runs';
import { DISTANCE_LABELS } from '@athlete/core/progress/wording';
import { describeClock, describePace, paceSecPerKm, type DistanceUnit } from '@athlete/core/units';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function BestEfforts({
  efforts,
  unit,
}: {
  efforts: BestEffort[];
  unit: DistanceUnit;
}): ReactElement | null {
  if (efforts.length === 0) return null;
  return (
    <Section title="Best efforts">
      <Card flush>
        {efforts.map(({ name, seconds }) => (
          <ListRow
            key={name}
            title={DISTANCE_LABELS[name]}
            detail={describePace(paceSecPerKm(EFFORT_DISTANCES_M[name], seconds), unit)}
            trailing={<Text variant="figure">{describeClock(seconds)}</Text>}
          />
        ))}
      </Card>
    </Section>
  );
}
