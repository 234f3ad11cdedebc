import * as z from 'zod';

export const MAX_PHOTO_BYTES = 30 * 1024 * 1024;
export const MAX_VIDEO_BYTES = 200 * 1024 * 1024;

/** A photo or video as it is shown. Addresses are paths on the server, such as `/media/<id>.jpg`. */
export const mediaSchema = z.object({
  mediaType: z.enum(['photo', 'video']),
  /** A photo at feed size, or the video. */
  mediaUrl: z.string(),
  /** A still picture, for grids and avatars, and to stand in for a video until it plays. */
  thumbUrl: z.string(),
  durationSec: z.int().nullable(),
  /** In pixels, upright, so that a card can hold its place before the media loads. */
  width: z.int(),
  height: z.int(),
  blurhash: z.string(),
});
export type Media = z.infer<typeof mediaSchema>;
