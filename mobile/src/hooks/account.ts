import type { Account, AccountChanges } from '@athlete/core/api/accounts';
import type { UnitChoice } from '@athlete/core/units';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { accountsApi } from '@/api/accounts';
import { deviceTimeZone } from '@/device/locale';
import { beginSession, endSession, keepAccount, restoreSession, useAccountStore } from '@/stores/account';
import { openSignIn, useGateStore } from '@/stores/gate';
import { forgetTyped } from '@/stores/typed';
import { queryClient } from './queryClient';

/** Null for a guest. */
export function useAccount(): Account | null {
  return useAccountStore((state) => state.account);
}

/** True once signed in and through Profile setup. */
export function useIsAthlete(): boolean {
  return useAccountStore((state) => state.account?.handle != null);
}

export function useIsSuspended(): boolean {
  return useAccountStore((state) => state.account?.status === 'suspended');
}

export function useUnits(): UnitChoice {
  return useAccountStore(
    useShallow(({ account }) => ({ units: account?.units ?? 'km', weightUnit: account?.weightUnit ?? 'kg' })),
  );
}

export function useCodeRequest(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: accountsApi.requestCode,
    onSuccess: (_nothing, email) => void useGateStore.setState({ codeSentTo: email }),
  });
}

export function useCodeVerification(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code: string) => {
      const { token } = await accountsApi.verifyCode(email, code);
      await beginSession(token, await accountsApi.read(token));
      useGateStore.setState({ signingIn: false, codeSentTo: null });
    },
  });
}

export function useAccountChange(): UseMutationResult<Account, Error, AccountChanges> {
  return useMutation({
    mutationFn: accountsApi.change,
    scope: { id: 'account' },
    onSuccess: (account, changes) => {
      // The name and picture stand on posts, comments and the profile.
      if ('displayName' in changes) void queryClient.invalidateQueries();
      return keepAccount(account);
    },
  });
}

/** Picks up what changed elsewhere, such as a suspension, and tells the server of a new time zone. */
export async function refreshAccount(): Promise<void> {
  const { token } = useAccountStore.getState();
  if (!token) return;
  try {
    const account = await accountsApi.read(token);
    const timeZone = deviceTimeZone();
    await keepAccount(account.timeZone === timeZone ? account : await accountsApi.change({ timeZone }));
  } catch {
    // The account kept on the device serves until the server answers.
  }
}

/** Ends the session on this device and opens Sign-in. */
export async function leaveAccount(): Promise<void> {
  openSignIn();
  await endSession();
}

/** Takes up a sign-in, a sign-out or a change of settings that another browser tab has made. */
export async function followOtherTab(): Promise<void> {
  const wasSignedIn = useAccountStore.getState().account !== null;
  await restoreSession();
  if (wasSignedIn && !useAccountStore.getState().account) openSignIn();
}

export async function signOut(): Promise<void> {
  const { token } = useAccountStore.getState();
  // Signing out must work offline too; the device forgets the token either way.
  if (token) accountsApi.signOut(token).catch(() => undefined);
  forgetTyped();
  await leaveAccount();
}
