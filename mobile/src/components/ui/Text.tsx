import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { inkColor, TEXT_GROWTH, typeScale, type Ink, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centered, style, ...rest }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_GROWTH[variant]}
      {...rest}
      style={[variants[variant], { color: inkColor(ink) }, centered && styles.centered, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
