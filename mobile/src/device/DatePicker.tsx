import { describeDate, localDateOf, type LocalDate } from '@athlete/core/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { colors, TOUCH_TARGET, typeScale } from '@/theme';

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const picker = {
    mode: 'date',
    value: parseISO(value),
    onValueChange: (_event: unknown, date: Date): void => onChange(localDateOf(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} display="compact" themeVariant="dark" accessibilityLabel={label} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={describeDate(value, 'full')}
      style={styles.button}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      <Text style={styles.text}>{describeDate(value, 'full')}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  text: { ...typeScale.body, color: colors.text },
});
