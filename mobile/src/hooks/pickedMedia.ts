import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { uploadMedia } from '@/api/media';
import { mediaFiles } from '@/device/mediaFiles';
import {
  discardMedia,
  pickMedia,
  recoverPick,
  type MediaSource,
  type PickedMedia,
} from '@/device/mediaPicker';

/** Picks and compresses. `onPicked` is not called when the athlete backs out. */
export function useMediaPick(
  onPicked: (media: PickedMedia) => unknown,
): UseMutationResult<void, Error, MediaSource | 'interrupted'> {
  return useMutation({
    mutationFn: async (source: MediaSource | 'interrupted') => {
      const media = await (source === 'interrupted' ? recoverPick() : pickMedia(source));
      if (media) await onPicked(media);
    },
  });
}

/** A still picture of media that is not uploaded yet. */
export function usePreviewUri(media: PickedMedia | null): string | undefined {
  const name = media?.poster ?? media?.file;
  return useQuery({
    queryKey: ['preview', name],
    queryFn: name ? () => mediaFiles.uri(name) : skipToken,
    staleTime: Infinity,
  }).data;
}

export function useAvatarUpload(onUploaded: (avatarUrl: string) => void): ReturnType<typeof useMediaPick> {
  return useMediaPick(async (photo) => {
    try {
      onUploaded((await uploadMedia(photo)).thumbUrl);
    } finally {
      await discardMedia(photo);
    }
  });
}
