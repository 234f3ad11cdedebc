import { describeClock } from '@athlete/core/units';
import { REST_CHOICES } from '@athlete/core/workouts/rest';
import { useState, type ReactElement } from 'react';
import { restSecFor } from '@/hooks/workoutDrafts';
import { chooseRest, useDraftStore } from '@/stores/workoutDrafts';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const describeRest = (seconds: number): string => (seconds === 0 ? 'Off' : describeClock(seconds));

/** Shows and changes how long the rest after this exercise's sets lasts. */
export function RestChoice({ name }: { name: string }): ReactElement {
  const chosen = useDraftStore(({ restChoices }) => restSecFor(name, restChoices));
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={describeRest(chosen)}
        aria-label={`${name} rest: ${describeRest(chosen)}`}
        icon="timer-outline"
        tone="neutral"
        look="plain"
        size="compact"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Rest timer" onClose={() => setOpen(false)}>
          <Text ink="secondary">Starts when you tick a set of {name}, in this workout and the next.</Text>
          <Row wrap>
            {REST_CHOICES.map((seconds) => (
              <ChoiceChip
                key={seconds}
                label={describeRest(seconds)}
                selected={seconds === chosen}
                onPress={() => {
                  chooseRest(name, seconds);
                  setOpen(false);
                }}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
