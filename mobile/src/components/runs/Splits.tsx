import type { Split } from '@athlete/core/track/pace';
import { distanceFigure, describePace, METRES_PER, paceFigure, type DistanceUnit } from '@athlete/core/units';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, tones } from '@/theme';

const SHOWN_AT_FIRST = 22;

export function Splits({
  splits,
  unit,
}: {
  splits: readonly Split[];
  unit: DistanceUnit;
}): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  if (splits.length === 0) return null;
  const fastest = Math.min(...splits.map((split) => split.secPerKm));
  const shown = showsAll ? splits : splits.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title={unit === 'km' ? 'Splits per kilometre' : 'Splits per mile'}>
      <Card>
        {shown.map(({ number, distanceM, secPerKm }) => {
          // A last part a few steps short of a whole one would read “1.00”.
          const length = distanceFigure(distanceM, unit);
          const isWhole = length === distanceFigure(METRES_PER[unit], unit);
          const name = isWhole ? String(number) : length;
          const spoken = `${isWhole ? `Split ${name}` : `Last ${name} ${unit}`}: ${describePace(secPerKm, unit)}`;
          // Cubed, so that a few seconds show.
          const width = `${Math.max(4, 100 * (fastest / secPerKm) ** 3)}%` as const;
          const backgroundColor =
            Math.round(secPerKm) === Math.round(fastest) ? tones.run.ink : tones.run.fill;
          return (
            <Row key={number} accessible role="group" aria-label={spoken} gap="md">
              <Text variant="label" ink="muted" style={styles.name}>
                {name}
              </Text>
              <Fill>
                <View style={[styles.bar, { width, backgroundColor }]} />
              </Fill>
              <Text variant="strong" style={styles.pace}>
                {paceFigure(secPerKm, unit)}
              </Text>
            </Row>
          );
        })}
        {shown.length < splits.length && (
          <Button label={`Show all ${splits.length}`} look="plain" onPress={() => setShowsAll(true)} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 32 },
  bar: { height: 12, borderRadius: radius.round },
  pace: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
