import * as z from 'zod';
import { idField, instantField, requiredTextField, textField } from './fields';
import { TEXT_LIMITS } from './limits';

const EMAIL_HINT = 'Enter an e-mail address such as name@example.com.';

export const emailField = z.string().trim().toLowerCase().max(254, EMAIL_HINT).check(z.email(EMAIL_HINT));

/** People paste codes with the space or dash that their mail app shows. */
export const codeField = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const handleField = z
  .string()
  .trim()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^\w{3,20}$/, 'Use 3 to 20 letters, digits or underscores.');

export const displayNameField = requiredTextField(
  TEXT_LIMITS.displayName,
  'Enter the name that others will see.',
);
export const sportField = textField(TEXT_LIMITS.sport);

function isTimeZone(name: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Use a time zone name such as Europe/Paris.');
export const distanceUnitField = z.enum(['km', 'mi']);
export const weightUnitField = z.enum(['kg', 'lb']);

export const codeRequest = z.object({ email: emailField });
export const codeVerification = z.object({ email: emailField, code: codeField });
export const sessionGrant = z.object({ token: z.string(), isNew: z.boolean() });
export type SessionGrant = z.infer<typeof sessionGrant>;

/** The signed-in athlete's own record. `handle` and `displayName` are null until Profile setup. */
export const accountSchema = z.object({
  id: idField,
  email: z.string(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  sport: z.string().nullable(),
  role: z.enum(['athlete', 'moderator']),
  status: z.enum(['active', 'suspended', 'deleted']),
  units: distanceUnitField,
  weightUnit: weightUnitField,
  hideRouteEnds: z.boolean(),
  timeZone: z.string(),
  followerCount: z.int(),
  followingCount: z.int(),
  createdAt: instantField,
});
export type Account = z.infer<typeof accountSchema>;

export const accountChanges = z
  .object({
    handle: handleField,
    displayName: displayNameField,
    avatarUrl: textField(500).nullable(),
    sport: sportField.nullable(),
    units: distanceUnitField,
    weightUnit: weightUnitField,
    hideRouteEnds: z.boolean(),
    timeZone: timeZoneField,
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChanges>;
