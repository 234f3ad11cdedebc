import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, tones } from '@/theme';
import { Text } from './Text';

/** A number of unread things. It shows nothing for none. */
export function CountBadge({
  count,
  style,
}: { count: number } & Pick<ViewProps, 'style'>): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" centered maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: space.xs + 1,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: tones.danger.fill,
  },
});
