import type { Media } from '@athlete/core/api/media';
import type { MediaTable } from '../db/tables/media';

const PREFIX = '/media/';

export const MEDIA_COLUMNS = [
  'media.format',
  'media.width',
  'media.height',
  'media.blurhash',
  'media.durationSec',
] as const;
export type MediaRow = Pick<MediaTable, 'format' | 'width' | 'height' | 'blurhash' | 'durationSec'>;

/** An upload's two files in the media store. */
export function keysOf(id: string, format: MediaTable['format']): [main: string, thumb: string] {
  return [`${id}.${format}`, `${id}-thumb.jpg`];
}

export function toMedia(id: string, { format, width, height, blurhash, durationSec }: MediaRow): Media {
  const [main, thumb] = keysOf(id, format);
  return {
    mediaType: format === 'jpg' ? 'photo' : 'video',
    mediaUrl: PREFIX + main,
    thumbUrl: PREFIX + thumb,
    durationSec,
    width,
    height,
    blurhash,
  };
}

/** The upload that an address would belong to. Whether it is one of that upload's is for the caller to check. */
export function uploadIdOf(address: string): string | null {
  return /^\/media\/([\da-f-]{36})/.exec(address)?.[1] ?? null;
}
