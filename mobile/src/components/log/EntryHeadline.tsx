import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, TEXT_GROWTH } from '@/theme';

interface EntryHeadlineProps {
  kind: 'workout' | 'run';
  title: string;
  subtitle: string;
  /** Values by label, two to a row. Of an odd number, the first has a row to itself. */
  figures: Record<string, string>;
}

/** The card at the top of a workout's or run's page. */
export function EntryHeadline({ kind, title, subtitle, figures }: EntryHeadlineProps): ReactElement {
  return (
    <Card fill={kind}>
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="small" ink="onFill">
          {subtitle}
        </Text>
      </View>
      <Row wrap style={styles.figures}>
        {Object.entries(figures).map(([label, value], index, all) => {
          const leads = index === 0 && all.length % 2 === 1;
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={[styles.figure, leads && styles.leading]}
            >
              <Text variant="caption" ink="onFill" maxFontSizeMultiplier={TEXT_GROWTH.tight}>
                {label}
              </Text>
              <Text variant={leads ? 'display' : 'figure'}>{value}</Text>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.shade,
  },
  leading: { flexBasis: '100%' },
});
