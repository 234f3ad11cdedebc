import { volumeKg } from '@athlete/core/progress/strength';
import { describeRoundedWeight } from '@athlete/core/progress/wording';
import { setsOf } from '@athlete/core/workouts/draft';
import { tickedSoFar } from '@athlete/core/workouts/finish';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/hooks/account';
import { useDraft } from '@/hooks/workoutDrafts';
import { LIVE_SLOT } from '@/stores/workoutDrafts';
import { space, TEXT_GROWTH, type Ink } from '@/theme';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Elapsed } from './Clocks';

function Figure({ label, ink, children }: { label: string; ink?: Ink; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" ink="muted" maxFontSizeMultiplier={TEXT_GROWTH.tight}>
        {label}
      </Text>
      <Text variant="section" ink={ink} maxFontSizeMultiplier={TEXT_GROWTH.tight} style={styles.digits}>
        {children}
      </Text>
    </View>
  );
}

/** The clock, the volume so far and the sets-done bar, under the header. */
export function LiveFigures(): ReactElement | null {
  const { weightUnit } = useUnits();
  const figures = useDraft(LIVE_SLOT, (draft) => {
    const ticked = tickedSoFar(draft);
    return {
      since: draft.liveSince,
      done: ticked.flatMap(({ sets }) => sets).length,
      total: setsOf(draft).length,
      volume: volumeKg(ticked),
    };
  });
  if (figures?.since === undefined) return null;
  const { since, done, total, volume } = figures;
  return (
    <View style={styles.figures}>
      <Row>
        <Figure label="Time" ink="accent">
          <Elapsed since={since} />
        </Figure>
        <Figure label="Volume">{describeRoundedWeight(volume, weightUnit)}</Figure>
        <Figure label="Sets">{`${done} of ${total}`}</Figure>
      </Row>
      <ProgressBar label="Sets done" tone="success" share={total === 0 ? 0 : done / total} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  figure: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
