import * as z from 'zod';
import { countCharacters } from '../text';

// PostgreSQL cannot store NUL, and half a surrogate pair does not survive UTF-8.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text of at most `max` code points, which may be empty. */
export function textField(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE.test(text), 'Remove the character that cannot be stored.')
    .refine(
      (text) => text.length <= max || countCharacters(text) <= max,
      `Use at most ${max.toLocaleString('en-US')} characters.`,
    )
    .meta({ maxLength: max });
}

export function requiredTextField(max: number, whenEmpty: string): z.ZodString {
  return textField(max).min(1, whenEmpty);
}

export const idField = z.guid('Use a UUID.').toLowerCase();
export const instantField = z.iso.datetime({ offset: true });
export const localDateField = z.iso.date('Enter a real date, as YYYY-MM-DD.');
export const idParams = z.object({ id: idField });
