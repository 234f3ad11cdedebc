import * as z from 'zod';
import { idField, instantField, textField } from './fields';

/** Who wrote a post or comment, and a row of Search or of the blocked list. */
export const personSchema = z.object({
  id: idField,
  handle: z.string(),
  displayName: z.string(),
  /** A path on the server, as every media address is. */
  avatarUrl: z.string().nullable(),
  isSample: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

/** All that others may know of an athlete. */
export const profileSchema = personSchema.extend({
  sport: z.string().nullable(),
  followerCount: z.int(),
  followingCount: z.int(),
  postCount: z.int(),
  followedByMe: z.boolean(),
  createdAt: instantField,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileParams = z.object({ idOrHandle: textField(40) });

export const searchQuery = z.object({
  prefix: textField(100).overwrite((prefix) => prefix.replace(/^@/, '')),
  cursor: z.string().max(200).optional(),
});
