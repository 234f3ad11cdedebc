import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** The solid fill of a kind of record. Use the `onFill` ink for its secondary text. */
  fill?: Tone;
  /** No padding or gaps, for a card of ListRows. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ fill, flush, onPress, style, ...rest }: CardProps): ReactElement {
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    fill && { backgroundColor: tones[fill].fill, borderRadius: radius.log },
    style,
  ];
  return onPress ? <Touchable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
});
