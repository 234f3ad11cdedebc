import type { Plan } from '@athlete/core/api/coachPlan';
import { datesWithStatus } from '@athlete/core/coach/planProgress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTrackedSessions } from '@/hooks/planProgress';
import { space } from '@/theme';

/** How much of a saved plan is done. It sits inside a PlanCard. */
export function PlanTally({ plan, standing }: { plan: Plan; standing?: string }): ReactElement {
  const sessions = useTrackedSessions(plan);
  const done = datesWithStatus(sessions, 'done').length;
  const missed = datesWithStatus(sessions, 'missed').length;
  return (
    <View style={styles.tally}>
      <ProgressBar label="Sessions done" share={done / Math.max(sessions.length, 1)} tone="success" />
      <Text variant="label">
        {[standing, `${done} of ${sessions.length} done`, missed > 0 && `${missed} missed`]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tally: { gap: space.sm } });
