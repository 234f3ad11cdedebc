import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DatePicker, type DatePickerProps } from '@/device/DatePicker';
import { colors, radius, space, TOUCH_TARGET } from '@/theme';
import { Labelled, type LabelledProps } from './Labelled';
import { Row } from './Row';

export function DateField({ hint, error, ...picker }: DatePickerProps & LabelledProps): ReactElement {
  return (
    <Labelled label={picker.label} hint={hint} error={error}>
      <Row style={styles.box}>
        <DatePicker {...picker} />
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.input,
  },
});
