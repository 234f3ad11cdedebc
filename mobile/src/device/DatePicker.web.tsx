import { useState, type CSSProperties, type ReactElement } from 'react';
import { colors, TOUCH_TARGET, typeScale } from '@/theme';
import type { DatePickerProps } from './DatePicker';

export function DatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  // The input is empty while a date is half typed, which must not reach the form.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={halfTyped ? '' : value}
      onChange={({ target }) => {
        setHalfTyped(target.value === '');
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setHalfTyped(false)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  padding: 0,
  border: 0,
  background: colors.clear,
  color: colors.text,
  // What react-native-web gives all other text.
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typeScale.body.fontSize,
};
