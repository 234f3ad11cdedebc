import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A figure on a tint. Tiles share the width of a TileRow. */
export function StatTile({ value, label, tone = 'neutral', icon }: StatTileProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: tones[tone].tint }]}
    >
      {icon && <Icon name={icon} size={18} ink={tone} />}
      <Text variant="figure" centered>
        {value}
      </Text>
      <Text variant="caption" ink={tone} centered>
        {label}
      </Text>
    </View>
  );
}

/** Wraps when narrow screens or large text leave too little room. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
});
