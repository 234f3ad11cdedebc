import type { Account, AccountChanges, SessionGrant } from '@athlete/core/api/accounts';
import { bodyOf, http } from './client';

const withToken = (token: string): { headers: Record<string, string> } => ({
  headers: { Authorization: `Bearer ${token}` },
});

export const accountsApi = {
  requestCode: (email: string): Promise<void> => bodyOf(http.post('/auth/request', { email })),
  verifyCode: (email: string, code: string): Promise<SessionGrant> =>
    bodyOf(http.post('/auth/verify', { email, code })),
  signOut: (token: string): Promise<void> => bodyOf(http.post('/auth/sign-out', {}, withToken(token))),
  read: (token: string): Promise<Account> => bodyOf(http.get('/me', withToken(token))),
  change: (changes: AccountChanges): Promise<Account> => bodyOf(http.patch('/me', changes)),
  delete: (): Promise<void> => bodyOf(http.delete('/me')),
};
