import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', wrap, style, ...rest }: RowProps): ReactElement {
  return <View {...rest} style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, style]} />;
}

/** Takes the room that its neighbours in a Row leave, and lets long text inside it shorten. */
export function Fill({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
