import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, TEXT_GROWTH, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActivityBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Text, or a small component that ticks by itself. */
  detail: ReactNode;
  actionLabel: string;
  onPress: () => void;
}

/** Sits above the tabs and leads back to the workout or run in progress. */
export function ActivityBanner({
  tone,
  icon,
  title,
  detail,
  actionLabel,
  onPress,
}: ActivityBannerProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={24} />
      <Fill>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH.tight}>
          {title}
        </Text>
        <Text variant="small" ink="onFill" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH.tight}>
          {detail}
        </Text>
      </Fill>
      <Row gap="xs" style={styles.action}>
        <Text variant="label" maxFontSizeMultiplier={TEXT_GROWTH.tight}>
          {actionLabel}
        </Text>
        <Icon name="chevron-forward" size={14} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  action: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radius.round,
    backgroundColor: colors.shade,
  },
});
