import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET, typeScale } from '@/theme';

export interface InputProps extends TextInputProps {
  /** Read by screen readers. Field also shows it. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box, for table cells and bars. Forms use Field. */
export function Input({ label, invalid = false, style, onFocus, onBlur, ...rest }: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      keyboardAppearance="dark"
      {...rest}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, style, focused && styles.focused, invalid && styles.invalid]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: tones.accent.ink },
  invalid: { borderColor: tones.danger.ink },
});
