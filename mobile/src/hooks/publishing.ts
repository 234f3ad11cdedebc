import type { Post } from '@athlete/core/api/posts';
import { onlineManager, useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { isMissing } from '@/api/client';
import { uploadMedia } from '@/api/media';
import { postsApi } from '@/api/posts';
import type { PickedMedia } from '@/device/mediaPicker';
import { changePostDraft, discardPostDraft, type PostDraft } from '@/stores/postDraft';
import { changePages } from './paging';
import { postCacheKeys } from './postCache';
import { queryClient } from './queryClient';

type ReadyDraft = PostDraft & { media: PickedMedia };

const publicationKey = (accountId: string): string[] => ['publication', accountId];
const useUploadedShares = create<Partial<Record<string, number>>>(() => ({}));

/** An earlier try may have been published with only its reply lost. */
async function finishEarlierTry({ id, caption }: ReadyDraft): Promise<Post | null> {
  try {
    return await postsApi.recaption(id, caption);
  } catch (error) {
    if (isMissing(error)) return null;
    throw error;
  }
}

async function uploadAndPublish(
  { id, caption, media }: ReadyDraft,
  onProgress: (share: number) => void,
): Promise<Post> {
  // A request whose network has gone can hang for minutes.
  const upload = new AbortController();
  const stopWatching = onlineManager.subscribe((online) => online || upload.abort());
  try {
    const { mediaUrl } = await uploadMedia(media, { onProgress, signal: upload.signal });
    return await postsApi.publish({ id, mediaUrl, caption });
  } catch (error) {
    throw upload.signal.aborted ? new Error('The connection dropped.') : error;
  } finally {
    stopWatching();
  }
}

/** From 0 to 1 while the draft is being published, also when that began on an earlier visit to the page. */
export function usePublishingProgress(accountId: string): number | undefined {
  const share = useUploadedShares((shares) => shares[accountId] ?? 0);
  return useIsMutating({ mutationKey: publicationKey(accountId) }) > 0 ? share : undefined;
}

export function usePublication(accountId: string): UseMutationResult<Post, Error, ReadyDraft> {
  const setProgress = (share: number): void => useUploadedShares.setState({ [accountId]: share });
  return useMutation({
    mutationKey: publicationKey(accountId),
    mutationFn: async (draft: ReadyDraft) => {
      setProgress(0);
      await changePostDraft(accountId, { attempted: true });
      return (draft.attempted ? await finishEarlierTry(draft) : null) ?? uploadAndPublish(draft, setProgress);
    },
    onSuccess: async (post) => {
      for (const list of [postCacheKeys.feeds, postCacheKeys.byAuthor(accountId)]) {
        changePages<Post>(list, (posts, { isFirst }) => (isFirst ? [post, ...posts] : posts));
      }
      void queryClient.invalidateQueries({ queryKey: ['people'] });
      await discardPostDraft(accountId);
    },
  });
}
