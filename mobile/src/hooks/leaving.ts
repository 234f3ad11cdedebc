import { pluralize } from '@athlete/core/text';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { accountsApi } from '@/api/accounts';
import { accountKey, storage } from '@/device/storage';
import { confirmDanger } from '@/stores/dialog';
import { liveRun } from '@/stores/liveRun/store';
import { discardPostDraft } from '@/stores/postDraft';
import { showFailure, showToast } from '@/stores/toast';
import { training, useTrainingStore } from '@/stores/training/store';
import { forgetTyped } from '@/stores/typed';
import { leaveAccount, signOut } from './account';

export async function confirmAndSignOut(): Promise<void> {
  const unsynced = useTrainingStore.getState().unsynced.size;
  const title = `${pluralize(unsynced, 'entry has', 'entries have')} not synced`;
  const message = 'What has not synced stays on this phone only, and is sent the next time you sign in here.';
  if (unsynced === 0 || (await confirmDanger(title, message, 'Sign out anyway'))) await signOut();
}

async function forgetAccount(accountId: string): Promise<void> {
  forgetTyped();
  await liveRun.forget(accountId);
  await training.forget(accountId);
  await discardPostDraft(accountId);
  await storage.remove(await storage.keys(accountKey(accountId, '')));
}

export function useAccountDeletion(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (accountId: string) => {
      await accountsApi.delete();
      await leaveAccount();
      await forgetAccount(accountId);
      showToast({ message: 'Your account has been deleted.' });
    },
    onError: (error: Error) => showFailure(error),
  });
}
