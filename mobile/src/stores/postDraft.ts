import { create } from 'zustand';
import { newId } from '@/device/ids';
import { discardMedia, type PickedMedia } from '@/device/mediaPicker';
import { accountKey, storage } from '@/device/storage';

export interface PostDraft {
  /** The post's id, fixed from the start so that a retry publishes it only once. */
  id: string;
  caption: string;
  media: PickedMedia | null;
  /** Publishing has begun before, so the button says Retry. */
  attempted: boolean;
}

const draftKey = (accountId: string): string => accountKey(accountId, 'post-draft');

export const usePostDraftStore = create<Partial<Record<string, PostDraft>>>(() => ({}));

export async function openPostDraft(accountId: string): Promise<PostDraft> {
  const draft = usePostDraftStore.getState()[accountId] ??
    (await storage.get<PostDraft>(draftKey(accountId))) ?? {
      id: newId(),
      caption: '',
      media: null,
      attempted: false,
    };
  usePostDraftStore.setState({ [accountId]: draft });
  return draft;
}

export async function changePostDraft(accountId: string, changes: Partial<PostDraft>): Promise<void> {
  const before = usePostDraftStore.getState()[accountId];
  if (!before) return;
  const draft = { ...before, ...changes };
  usePostDraftStore.setState({ [accountId]: draft });
  await storage.set(draftKey(accountId), draft);
  if (before.media && before.media !== draft.media) await discardMedia(before.media);
}

export async function discardPostDraft(accountId: string): Promise<void> {
  const { media } = await openPostDraft(accountId);
  usePostDraftStore.setState({ [accountId]: undefined });
  await storage.remove([draftKey(accountId)]);
  if (media) await discardMedia(media);
}
