import type { PlanSession } from '@athlete/core/api/coachPlan';
import { describeSets } from '@athlete/core/coach/planWording';
import { describeClock, describePace } from '@athlete/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';

/** How to do one session: its note, pace and exercises. */
export function SessionDetail({ session }: { session: PlanSession }): ReactElement {
  const units = useUnits();
  const { note, targetPaceSecPerKm, exercises } = session;
  return (
    <>
      {note ? (
        <Text variant="small" ink="secondary">
          {note}
        </Text>
      ) : null}
      {targetPaceSecPerKm !== undefined && (
        <Row>
          <Icon name="speedometer-outline" size={18} ink="run" />
          <Text variant="label">Target pace {describePace(targetPaceSecPerKm, units.units)}</Text>
        </Row>
      )}
      {exercises?.map(({ name, sets, restSec }, index) => (
        <View key={index}>
          <Text variant="label">{name}</Text>
          <Text variant="small" ink="muted">
            {describeSets(sets, units)}
            {restSec ? ` · rest ${describeClock(restSec)}` : ''}
          </Text>
        </View>
      ))}
    </>
  );
}
