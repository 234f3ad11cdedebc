/** Every text colour reaches 4.5:1 on `page`, `surface` and `input`. */
export const colors = {
  page: '#0f172a',
  surface: '#1e293b',
  input: '#334155',
  border: '#475569',
  divider: '#2b3a50',
  text: '#f8fafc',
  secondary: '#cbd5e1',
  muted: '#a3b1c6',
  /** Secondary text on a tone's solid fill. */
  onFill: '#e8edf4',
  /** Behind dialogs and sheets, and under labels that lie on a picture. */
  scrim: 'rgba(2, 6, 23, 0.72)',
  /** A chip or button that lies on a solid fill. */
  shade: 'rgba(2, 6, 23, 0.28)',
  clear: 'transparent',
} as const;

interface ToneColors {
  /** A solid ground, under `colors.text`. */
  fill: string;
  /** Text, icons and chart marks. */
  ink: string;
  /** A faint ground, under `ink`. */
  tint: string;
}

const tone = (fill: string, ink: string): ToneColors => ({ fill, ink, tint: `${ink}21` });

export const tones = {
  accent: tone('#2563eb', '#7cb7fb'),
  neutral: tone(colors.input, colors.secondary),
  success: tone('#15803d', '#4ade80'),
  warning: tone('#854d0e', '#facc15'),
  danger: tone('#b91c1c', '#fb9494'),
  info: tone('#155e75', '#22d3ee'),
  workout: tone('#166534', '#4ade80'),
  run: tone('#9a3412', '#fba15c'),
  plan: tone('#7c3aed', '#c4b5fd'),
} as const;

export type Tone = keyof typeof tones;

/** The name of a text or icon colour: a plain one, or a tone's ink. */
export type Ink = 'text' | 'secondary' | 'muted' | 'onFill' | Tone;

export function inkColor(ink: Ink): string {
  return ink in tones ? tones[ink as Tone].ink : colors[ink as Exclude<Ink, Tone>];
}
