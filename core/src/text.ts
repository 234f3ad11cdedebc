/** Text limits count Unicode code points, so an emoji is one character on the phone and the server alike. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

// toLocaleString builds a formatter on every call, which is slow enough to show in a list.
const NUMBERS = new Intl.NumberFormat('en-US');

/** "1,200" or "62.5". */
export function formatNumber(value: number): string {
  return NUMBERS.format(value);
}

/** "1 set", "3 sets". */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
