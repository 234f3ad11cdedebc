import { encode } from 'blurhash';
import type { Sharp } from 'sharp';

const MAX_PIXELS = 64_000_000;
/** The page colour, under whatever was transparent. */
const BACKDROP = '#0f172a';

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  jpeg: Buffer;
}

export const FEED_SIZE: Size = { width: 1_440, height: 2_560 };
export const THUMB_SIZE: Size = { width: 480, height: 854 };
export const POSTER_SIZE: Size = { width: 720, height: 1_280 };

// Loaded on first use, so that a server that only serves reads does not carry libvips.
async function open(source: string | Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Many phones write JPEGs that draw a harmless decoder warning.
  return sharp(source, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' });
}

/** An upright JPEG within `bounds`. sharp writes no metadata unless it is asked to. */
export async function fitPicture(source: string | Buffer, bounds: Size): Promise<Picture> {
  const { data, info } = await (
    await open(source)
  )
    .resize({ ...bounds, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: BACKDROP })
    .jpeg({ quality: 84 })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

export async function blurhashOf({ jpeg }: Picture): Promise<string> {
  const side = 16;
  const pixels = await (await open(jpeg)).resize(side, side, { fit: 'fill' }).ensureAlpha().raw().toBuffer();
  return encode(new Uint8ClampedArray(pixels), side, side, 3, 4);
}

/** Stands in for the poster of a video that came without one: a play mark in the video's proportions. */
export function plainPoster({ width, height }: Size): Buffer {
  const tall = Math.round(Math.min(4, Math.max(0.25, height / width)) * 480);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="${tall}">
      <rect width="100%" height="100%" fill="#1e293b"/>
      <g transform="translate(240 ${tall / 2})"><circle r="52" fill="#334155"/><path d="M-14-24 26 0-14 24Z" fill="#cbd5e1"/></g>
    </svg>`,
  );
}
