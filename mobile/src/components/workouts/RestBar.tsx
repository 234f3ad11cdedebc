import type { Rest } from '@athlete/core/workouts/draft';
import { shiftRest } from '@athlete/core/workouts/rest';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '@/hooks/workoutDrafts';
import { changeDraft, LIVE_SLOT } from '@/stores/workoutDrafts';
import { colors, radius, space, TEXT_GROWTH, tones } from '@/theme';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RestLeft, useRestLeftMs } from './Clocks';

const STEP_SEC = 15;

function DrainingBar({ rest }: { rest: Rest }): ReactElement {
  return <ProgressBar label="Rest left" share={useRestLeftMs(rest) / (rest.endsAt - rest.startedAt)} />;
}

function shift(seconds: number): void {
  changeDraft(LIVE_SLOT, ({ rest }) => ({ rest: rest && shiftRest(rest, seconds, Date.now()) }));
}

/** Apart, so that ticking a set does not redraw them. */
const RestButtons = memo(function RestButtons(): ReactElement {
  return (
    <>
      <Button
        label={`−${STEP_SEC}`}
        aria-label={`Rest ${STEP_SEC} seconds less`}
        tone="neutral"
        size="compact"
        onPress={() => shift(-STEP_SEC)}
      />
      <Button
        label={`+${STEP_SEC}`}
        aria-label={`Rest ${STEP_SEC} seconds more`}
        tone="neutral"
        size="compact"
        onPress={() => shift(STEP_SEC)}
      />
      <Button
        label="Skip"
        aria-label="Skip rest"
        size="compact"
        onPress={() => changeDraft(LIVE_SLOT, { rest: undefined })}
      />
    </>
  );
});

export function RestBar(): ReactElement | null {
  const rest = useDraft(LIVE_SLOT, (draft) => draft.rest);
  if (!rest) return null;
  return (
    <View style={styles.bar}>
      <Row>
        <Fill>
          <Text variant="caption" ink="accent" maxFontSizeMultiplier={TEXT_GROWTH.tight}>
            Rest
          </Text>
          <Text role="timer" variant="figure" maxFontSizeMultiplier={TEXT_GROWTH.tight}>
            <RestLeft rest={rest} />
          </Text>
        </Fill>
        <RestButtons />
      </Row>
      <DrainingBar rest={rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: space.sm,
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: tones.accent.fill,
    backgroundColor: colors.surface,
  },
});
