import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { tokenVault } from '@/device/tokenVault';
import { training } from '@/stores/training/store';
import { workoutOn } from '../../../../core/test/entries';
import {
  createAthlete,
  launchApp,
  openSettings,
  press,
  signInAs,
  signInNewAthlete,
  typeInto,
} from '../../../test/app';
import { postFollowedBy } from '../../../test/posts';

function makeModerator(email: string) {
  const program = path.join(__dirname, '../../../../server/dist/athlete.js');
  execFileSync(process.execPath, [program, 'moderator', 'add', email, '--local'], {
    env: { NODE_ENV: 'test', DATA_DIR: process.env.ATHLETE_DATA_DIR },
  });
}

test('a block takes the author’s posts away, and Settings lifts it', async () => {
  const athlete = await createAthlete();
  const post = await postFollowedBy(athlete, 'Unwelcome');
  await signInAs(athlete);
  launchApp();

  await press('Post options');
  await press('Block author');
  await press('Block');
  expect(await screen.findByText('Follow athletes to fill your feed')).toBeOnTheScreen();
  expect(screen.queryByText('Unwelcome')).toBeNull();
  await expect(athlete.call('GET', `/posts/${post.id}`)).rejects.toMatchObject({ status: 404 });

  await openSettings();
  await press('Blocked athletes');
  await press(`Unblock @${post.author.handle}`);
  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  expect(await athlete.call('GET', `/posts/${post.id}`)).toMatchObject({ caption: 'Unwelcome' });
});

test('a report reaches the moderation queue, where the post is hidden', async () => {
  const moderator = await createAthlete();
  const post = await postFollowedBy(moderator, 'Buy followers here');
  makeModerator(moderator.email);
  await signInAs(moderator);
  launchApp();

  await press('Post options');
  await press('Report');
  await press('Spam', 'checkbox');
  await typeInto('Details (optional)', 'It sells followers');
  await press('Send report');
  expect(await screen.findByText(/A moderator will look at it/)).toBeOnTheScreen();

  await openSettings();
  await press('Moderation queue');
  await press(new RegExp(`^Post by @${post.author.handle}`));
  expect(await screen.findByText('It sells followers')).toBeOnTheScreen();
  await press('Hide content');
  expect(await screen.findByText('Content hidden')).toBeOnTheScreen();
  const reader = await createAthlete();
  await expect(reader.call('GET', `/posts/${post.id}`)).rejects.toMatchObject({ status: 404 });
});

test('deleting the account empties the keychain and the phone’s store, and ends the token', async () => {
  const athlete = await signInNewAthlete();
  const keptKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(athlete.id));
  launchApp();
  await openSettings();
  await act(() => training.saveWorkouts([workoutOn('2026-05-04', [])]));
  expect(await keptKeys()).not.toEqual([]);

  await press('Delete account');
  await press('Delete for good');
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(await keptKeys()).toEqual([]);
  expect(await tokenVault.read()).toBeNull();
  await expect(athlete.call('GET', '/me')).rejects.toMatchObject({ status: 401 });
});
