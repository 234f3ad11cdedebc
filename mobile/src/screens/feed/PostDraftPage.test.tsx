import type { Page } from '@athlete/core/api/envelope';
import type { Post } from '@athlete/core/api/posts';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { postsApi } from '@/api/posts';
import { launchApp, press, signInNewAthlete, typeInto } from '../../../test/app';
import { PICTURE } from '../../../test/posts';

jest.mock('expo-image-picker');

// Stands in for a phone's networking, which reads a form's part from the disk by its address.
const { append } = FormData.prototype;
jest.spyOn(FormData.prototype, 'append').mockImplementation(function (this: FormData, name, part) {
  append.call(this, name, new Blob([new File((part as unknown as File).uri).bytesSync().slice()]));
});

/** Fills the library with a video, and the cache with what the compressor's mock says that it made. */
function offerVideo() {
  const { uri } = new File(Paths.cache, 'clip.mov');
  new File(`${uri}.small.mp4`).write(
    readFileSync(path.join(__dirname, '../../../../server/test/videos/located.mp4')),
  );
  new File(`${uri}.small.mp4.jpg`).write(PICTURE);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ type: 'video', uri, width: 1_080, height: 1_920, duration: 2_000 }],
  });
}

test('a video is kept on the phone until it is published, and Retry after a lost reply posts it once', async () => {
  const athlete = await signInNewAthlete();
  const { publish } = postsApi;
  jest.spyOn(postsApi, 'publish').mockImplementationOnce(async (post) => {
    await publish(post);
    throw new Error('The reply was lost.');
  });
  const keptFiles = () => new Directory(Paths.document, 'drafts').list();
  offerVideo();
  launchApp();

  await press('Post a photo or video');
  await press('Choose from library');
  await typeInto('Caption', 'Last rep');
  await press('Publish');
  expect(await screen.findByText('The reply was lost. Your draft is kept.')).toBeOnTheScreen();
  expect(keptFiles()).toHaveLength(2);

  await press('Retry');
  expect(await screen.findByText('Posted')).toBeOnTheScreen();
  expect(keptFiles()).toEqual([]);
  expect((await athlete.call<Page<Post>>('GET', `/users/${athlete.id}/posts`)).items).toMatchObject([
    { mediaType: 'video', caption: 'Last rep' },
  ]);
});
