import * as ImagePicker from 'expo-image-picker';
import { Video } from 'react-native-compressor';
import { mediaFiles } from './mediaFiles';
import { pickMedia, recoverPick } from './mediaPicker';

jest.mock('expo-image-picker');
jest.mock('./mediaFiles', () => ({ mediaFiles: { keep: jest.fn() } }));

const pickedVideo = (duration: number) => ({
  canceled: false as const,
  assets: [{ type: 'video' as const, uri: 'file:///clip.mov', width: 1_080, height: 1_920, duration }],
});

beforeEach(() => jest.clearAllMocks());

test('a video of 60 s is compressed and kept with its poster', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(pickedVideo(60_020));
  const media = await pickMedia('library');
  expect(jest.mocked(mediaFiles.keep).mock.calls).toEqual([
    ['file:///clip.mov.small.mp4', media!.file],
    ['file:///clip.mov.small.mp4.jpg', media!.poster],
  ]);
});

test('a longer one is refused before it is compressed', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(pickedVideo(61_000));
  await expect(pickMedia('library')).rejects.toThrow('61 seconds long');
  expect(Video.compress).not.toHaveBeenCalled();
});

test('a denied camera says what to do', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await expect(pickMedia('photoCamera')).rejects.toThrow('Allow the camera');
});

test('a pick that Android interrupted is recovered', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pickedVideo(5_000));
  expect(await recoverPick()).toMatchObject({ aspectRatio: 9 / 16 });
});
