/** Text from a file, made storable and cut to `max` code points. Undefined where there is none. */
export function fitText(text: string | undefined, max: number): string | undefined {
  const start = (text ?? '').trim().slice(0, max * 2);
  const storable = start.replace(/[\0\p{Surrogate}]/gu, '');
  return Array.from(storable).slice(0, max).join('').trim() || undefined;
}

/** A value from a file, short enough for a message. */
export function quote(value: string): string {
  return `"${fitText(value, 40)?.replace(/\s+/g, ' ') ?? ''}"`;
}
