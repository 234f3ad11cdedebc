import { createVideoThumbnail, Video } from 'react-native-compressor';

/** The picker gives a video's length in milliseconds on phones. */
export const DURATION_UNITS_PER_SEC: number = 1_000;

const LONGEST_SIDE = 1_280;

const asFileUri = (path: string): string => (path.startsWith('/') ? `file://${path}` : path);

export async function shrinkVideo(uri: string): Promise<{ uri: string; posterUri: string }> {
  const small = asFileUri(await Video.compress(uri, { maxSize: LONGEST_SIDE }));
  return { uri: small, posterUri: asFileUri((await createVideoThumbnail(small)).path) };
}
