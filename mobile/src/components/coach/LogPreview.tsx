import { describeDate } from '@athlete/core/calendar';
import { describeSets } from '@athlete/core/coach/planWording';
import { SHARED_DAYS } from '@athlete/core/coach/sharedLogs';
import { DISTANCE_LABELS } from '@athlete/core/progress/wording';
import { pluralize } from '@athlete/core/text';
import { describeClock, describeDistance, describeMinutes } from '@athlete/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import { useSharedLogs } from '@/hooks/coachConversation';

/** Every field that the log switch sends. */
export function LogPreview({ onClose }: { onClose: () => void }): ReactElement {
  const { runs, workouts } = useSharedLogs();
  const units = useUnits();
  return (
    <Sheet title="What the coach would see" onClose={onClose}>
      <Notice
        icon="lock-closed"
        message="With the switch on, this goes with each message. Routes, places, times of day and your notes never do."
      />
      {runs.length + workouts.length === 0 && (
        <Text ink="secondary">You have logged nothing in the last {SHARED_DAYS} days.</Text>
      )}
      {runs.length > 0 && (
        <Section title={pluralize(runs.length, 'run')}>
          {runs.map(({ date, distanceM, movingSec, bestEfforts = [] }, index) => (
            <Entry
              key={index}
              heading={`${describeDate(date, 'weekday')} · ${describeDistance(distanceM, units.units)} in ${describeClock(movingSec)}`}
              lines={bestEfforts.map(
                ({ name, seconds }) =>
                  `Best ${DISTANCE_LABELS[name].toLowerCase()}: ${describeClock(seconds)}`,
              )}
            />
          ))}
        </Section>
      )}
      {workouts.length > 0 && (
        <Section title={pluralize(workouts.length, 'workout')}>
          {workouts.map(({ date, title, type, durationMin, exercises }, index) => (
            <Entry
              key={index}
              heading={`${describeDate(date, 'weekday')} · ${title} (${type}, ${describeMinutes(durationMin)})`}
              lines={exercises.map(({ name, sets }) => `${name}: ${describeSets(sets, units)}`)}
            />
          ))}
        </Section>
      )}
      <Text variant="small" ink="muted">
        While you follow a saved plan, the coach is also told which of its days you did and missed, even with
        the switch off.
      </Text>
    </Sheet>
  );
}

function Entry({ heading, lines }: { heading: string; lines: string[] }): ReactElement {
  return (
    <View>
      <Text variant="label">{heading}</Text>
      {lines.length > 0 && (
        <Text variant="small" ink="muted">
          {lines.join('\n')}
        </Text>
      )}
    </View>
  );
}
