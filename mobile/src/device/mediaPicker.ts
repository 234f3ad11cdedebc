import { MAX_VIDEO_SEC } from '@athlete/core/api/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { newId } from './ids';
import { mediaFiles } from './mediaFiles';
import { DURATION_UNITS_PER_SEC, shrinkVideo } from './videoShrinker';

const LONGEST_PHOTO_SIDE = 1_600;

/** A compressed photo or video, by its names in `mediaFiles`. */
export interface PickedMedia {
  file: string;
  /** Only a video has one. */
  poster: string | null;
  aspectRatio: number;
}

/** Android's camera takes either a photo or a video, so the two are separate choices. */
export type MediaSource = 'library' | 'photoLibrary' | 'photoCamera' | 'videoCamera';

async function keep(uri: string, extension: string): Promise<string> {
  const name = `${newId()}.${extension}`;
  await mediaFiles.keep(uri, name);
  return name;
}

/** Saving as JPEG also converts the HEIC that iOS hands over. */
async function keepPhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  const photo = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_PHOTO_SIDE)
    photo.resize({ [width > height ? 'width' : 'height']: LONGEST_PHOTO_SIDE });
  const rendered = await photo.renderAsync().catch(() => {
    throw new Error('That picture cannot be read. Choose another.');
  });
  const small = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { file: await keep(small.uri, 'jpg'), poster: null, aspectRatio: small.width / small.height };
}

async function keepVideo({
  uri,
  width,
  height,
  duration,
}: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  // A recording in WebM may state no length, which reads as infinite; the server measures those.
  const seconds = Math.round((duration ?? 0) / DURATION_UNITS_PER_SEC);
  if (Number.isFinite(seconds) && seconds > MAX_VIDEO_SEC) {
    throw new Error(`That video is ${seconds} seconds long. Trim it to ${MAX_VIDEO_SEC} seconds or less.`);
  }
  const small = await shrinkVideo(uri);
  return {
    file: await keep(small.uri, 'mp4'),
    poster: await keep(small.posterUri, 'jpg'),
    aspectRatio: width / height || 1,
  };
}

async function keepPick(result: ImagePicker.ImagePickerResult): Promise<PickedMedia | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;
  return asset.type === 'video' ? keepVideo(asset) : keepPhoto(asset);
}

/** Resolves to null when the athlete backs out. */
export async function pickMedia(source: MediaSource): Promise<PickedMedia | null> {
  if (source === 'library' || source === 'photoLibrary') {
    return keepPick(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: source === 'library' ? ['images', 'videos'] : 'images',
        // Otherwise iOS fails on a video that is only in iCloud.
        shouldDownloadFromNetwork: true,
      }),
    );
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('Allow the camera in your phone’s settings, or choose from your library.');
  }
  const mediaTypes = source === 'videoCamera' ? 'videos' : 'images';
  return keepPick(await ImagePicker.launchCameraAsync({ mediaTypes, videoMaxDuration: MAX_VIDEO_SEC }));
}

/** What was being picked when Android ended the app to make room for the camera. */
export async function recoverPick(): Promise<PickedMedia | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'canceled' in result ? keepPick(result) : null;
}

export async function discardMedia({ file, poster }: PickedMedia): Promise<void> {
  await mediaFiles.remove(file);
  if (poster) await mediaFiles.remove(poster);
}
