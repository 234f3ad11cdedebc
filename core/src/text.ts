/** Text limits count Unicode code points, so an emoji is one character on the phone and the server alike. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** "1 set", "3 sets". */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
