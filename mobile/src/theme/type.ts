import type { TextStyle } from 'react-native';

const figures: TextStyle = { fontWeight: '800', fontVariant: ['tabular-nums'] };

export const typeScale = {
  /** Numbers that are read in motion. */
  hero: { ...figures, fontSize: 72, lineHeight: 80 },
  display: { ...figures, fontSize: 36, lineHeight: 42 },
  figure: { ...figures, fontSize: 22, lineHeight: 28 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/**
 * How far the phone's text size may enlarge a text. As in the system's own type, what is large already grows
 * least. `tight` is for bars, tables and chips, whose room is fixed. Running text has no limit.
 */
export const TEXT_GROWTH: Partial<Record<TextVariant, number>> & { tight: number } = {
  hero: 1.2,
  display: 1.3,
  figure: 1.5,
  title: 1.4,
  section: 1.6,
  tight: 1.3,
};
