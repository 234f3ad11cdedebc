import { stat } from 'node:fs/promises';
import { MAX_VIDEO_SEC } from '@athlete/core/api/limits';
import { MAX_PHOTO_BYTES } from '@athlete/core/api/media';
import { tooLarge, unusableFile } from '../http/errors';
import type { Workers, WorkerTask } from '../workers/workers';
import type { MediaRow } from './addresses';
import {
  blurhashOf,
  FEED_SIZE,
  fitPicture,
  plainPoster,
  POSTER_SIZE,
  THUMB_SIZE,
  type Picture,
  type Size,
} from './pictures';
import type { copyVideo, VideoJob } from './video.worker';

/** An upload that is ready to be stored. */
export interface ProcessedMedia extends MediaRow {
  main: Buffer | { path: string };
  thumb: Buffer;
}

const PHOTO_TYPES = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'avif']);
const VIDEO_CONTAINERS: Partial<Record<string, VideoJob['container']>> = {
  mp4: 'mp4',
  m4v: 'mp4',
  mov: 'mp4',
  webm: 'webm',
};
const VIDEO_TIME_LIMIT_MS = 120_000;

const copyVideoTask: WorkerTask<typeof copyVideo> = { file: 'media/video', name: 'copyVideo' };

/** The usual extension for what the file holds, whatever it was called. */
async function typeOf(path: string): Promise<string> {
  const { fileTypeFromFile } = await import('file-type');
  return (await fileTypeFromFile(path))?.ext ?? '';
}

async function readPicture(path: string, bounds: Size): Promise<Picture> {
  const type = await typeOf(path);
  if (type === 'heic') throw unusableFile('HEIC photos cannot be read here. Send it as a JPEG.');
  if (!PHOTO_TYPES.has(type))
    throw unusableFile('Send a JPEG, PNG or WebP photo, or an MP4, MOV or WebM video.');
  if ((await stat(path)).size > MAX_PHOTO_BYTES)
    throw tooLarge(`A photo can be ${MAX_PHOTO_BYTES / 2 ** 20} MB at most.`);
  return fitPicture(path, bounds).catch(() => {
    throw unusableFile('This picture is damaged or has too many pixels. Try another.');
  });
}

export async function processPhoto({ jpeg, width, height }: Picture): Promise<ProcessedMedia> {
  const thumb = await fitPicture(jpeg, THUMB_SIZE);
  const blurhash = await blurhashOf(thumb);
  return { format: 'jpg', width, height, blurhash, durationSec: null, main: jpeg, thumb: thumb.jpeg };
}

/** Judges the uploaded file at `source` by its content. It may write one more file beside it. */
export async function processUpload(
  workers: Workers,
  source: string,
  posterPath?: string,
): Promise<ProcessedMedia> {
  const container = VIDEO_CONTAINERS[await typeOf(source)];
  if (!container) return processPhoto(await readPicture(source, FEED_SIZE));

  const target = `${source}.${container}`;
  const video = await workers.run(
    copyVideoTask,
    { source, target, container },
    AbortSignal.timeout(VIDEO_TIME_LIMIT_MS),
  );
  if (video.kind !== 'copied') {
    throw video.kind === 'too-long'
      ? unusableFile(
          `A video can last ${MAX_VIDEO_SEC} seconds at most. Trim it and try again.`,
          'video_too_long',
        )
      : unusableFile('This video is damaged or in a form that cannot be played. Try another.');
  }
  const { width, height, durationSec } = video;
  const poster = await (posterPath
    ? readPicture(posterPath, POSTER_SIZE)
    : fitPicture(plainPoster(video), POSTER_SIZE));
  const blurhash = await blurhashOf(poster);
  return {
    format: container,
    width,
    height,
    blurhash,
    durationSec,
    main: { path: target },
    thumb: poster.jpeg,
  };
}
