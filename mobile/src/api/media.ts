import type { Media } from '@athlete/core/api/media';
import { mediaFiles } from '@/device/mediaFiles';
import type { PickedMedia } from '@/device/mediaPicker';
import { bodyOf, http } from './client';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

export async function uploadMedia(
  media: PickedMedia,
  { onProgress, signal }: UploadOptions = {},
): Promise<Media> {
  const form = new FormData();
  form.append('file', await mediaFiles.formPart(media.file));
  if (media.poster) form.append('poster', await mediaFiles.formPart(media.poster));
  return bodyOf(
    http.post('/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    }),
  );
}
