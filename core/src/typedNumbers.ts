/** The value that a person typed, or a message to show at the field. */
export type Reading = { value: number; problem?: undefined } | { value?: undefined; problem: string };

// NFKC turns the full-width digits of Japanese and Chinese keyboards into plain ones.
const tidy = (typed: string): string => typed.normalize('NFKC').trim();

/** Reads `62.5` and `62,5` alike. `1,000` could be one or a thousand, so it gets a message. */
export function readDecimal(typed: string): Reading {
  const text = tidy(typed);
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    return { problem: `Type ${text.replace(',', '')} or ${Number(text.replace(',', '.'))}.` };
  }
  if (!/^(\d{1,15}([.,]\d*)?|[.,]\d+)$/.test(text)) return { problem: 'Enter a number such as 62.5.' };
  return { value: Number(text.replace(',', '.')) };
}

/** Reads `25:00` as minutes and seconds and `1:05:00` with hours, into seconds. A bare number is in `bareUnit`. */
export function readClock(typed: string, bareUnit: 'minutes' | 'seconds'): Reading {
  const text = tidy(typed);
  if (/^\d+$/.test(text)) return { value: Number(text) * (bareUnit === 'minutes' ? 60 : 1) };
  if (!/^\d+(:[0-5]\d){1,2}$/.test(text)) return { problem: 'Enter a time such as 25:00 or 1:05:00.' };
  return { value: text.split(':').reduce((total, part) => total * 60 + Number(part), 0) };
}
