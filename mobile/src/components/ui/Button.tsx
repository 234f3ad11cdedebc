import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, inkColor, radius, space, TEXT_GROWTH, tones, type Ink, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  look?: 'solid' | 'tinted' | 'plain';
  size?: 'compact' | 'regular' | 'large';
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'accent',
  look = 'solid',
  size = 'regular',
  busy = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const backgroundColor = { solid: tones[tone].fill, tinted: tones[tone].tint, plain: colors.clear }[look];
  const ink: Ink = look === 'solid' ? 'text' : tone;
  return (
    <Touchable
      {...rest}
      disabled={disabled === true || busy}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(ink)} />
      ) : (
        icon && <Icon name={icon} size={20} ink={ink} />
      )}
      <Text
        variant={LABEL_VARIANTS[size]}
        ink={ink}
        centered
        maxFontSizeMultiplier={size === 'compact' ? TEXT_GROWTH.tight : TEXT_GROWTH.section}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const LABEL_VARIANTS = { compact: 'label', regular: 'strong', large: 'section' } as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { paddingHorizontal: space.md },
  regular: { minHeight: 48, paddingHorizontal: space.lg },
  large: { minHeight: 64, paddingHorizontal: space.xl, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
