import type { Generated } from 'kysely';

export interface UsersTable {
  id: string;
  /** Null once the account is deleted, and for samples. */
  email: string | null;
  handle: string | null;
  /** The handle in lower case, which is what must be unique. */
  handleKey: string | null;
  displayName: string | null;
  avatarUrl: string | null;
  sport: string | null;
  role: Generated<'athlete' | 'moderator'>;
  status: Generated<'active' | 'suspended' | 'deleted'>;
  units: Generated<'km' | 'mi'>;
  weightUnit: Generated<'kg' | 'lb'>;
  hideRouteEnds: Generated<0 | 1>;
  timeZone: Generated<string>;
  followerCount: Generated<number>;
  followingCount: Generated<number>;
  postCount: Generated<number>;
  isSample: Generated<0 | 1>;
  createdAt: number;
  deletedAt: number | null;
  /** When the purge of a deleted account finished. */
  purgedAt: number | null;
}

export interface AccountsTables {
  users: UsersTable;
  sessions: { tokenHash: string; userId: string; createdAt: number };
  signInCodes: { email: string; codeHash: string; tries: number; expiresAt: number };
}
