import { countCharacters } from '@athlete/core/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

const SHOWN_FROM_SHARE = 0.8;

/** Counts as the server does: code points, after trimming. */
export function isOverLimit(text: string, limit: number): boolean {
  return countCharacters(text.trim()) > limit;
}

/** Appears as the text nears its limit. */
export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement | null {
  const count = countCharacters(text.trim());
  if (count < limit * SHOWN_FROM_SHARE) return null;
  return (
    <Text
      aria-live="polite"
      variant="caption"
      ink={count > limit ? 'danger' : 'muted'}
      style={styles.counter}
    >
      {count}/{limit}
    </Text>
  );
}

const styles = StyleSheet.create({ counter: { textAlign: 'right' } });
