import { act, screen, waitFor } from '@testing-library/react-native';
import { fetchRun } from '@/api/training';
import { accountKey, storage } from '@/device/storage';
import { launchApp, press, signInNewAthlete } from '../../../test/app';
// It stands for what phones already hold. Never make it anew: add one for each later format.
import formatOne from '../../../test/stored/training-v1.json';
import { training, useTrainingStore } from './store';

const RUN_ID = '00000000-0000-4000-8000-000000000003';

async function launchOnStoredTraining() {
  const account = await signInNewAthlete();
  await storage.set('format', 1);
  await storage.setMany(
    Object.entries(formatOne).map(([key, value]) => [accountKey(account.id, key), value]),
  );
  launchApp();
  await press('Train', 'tab');
  await act(training.syncNow);
  await waitFor(() => expect(useTrainingStore.getState().unsynced.size).toBe(0));
  return account;
}

test('a store of the first format opens, and its queued edit and route reach the server', async () => {
  await launchOnStoredTraining();
  for (const title of ['Push, edited', 'Legs', 'Strides']) {
    expect(await screen.findByRole('button', { name: new RegExp(`^${title}, .*Synced$`) })).toBeOnTheScreen();
  }
  expect((await fetchRun(RUN_ID)).route).toHaveLength(6);
});

test('forgetting an account leaves none of its training on the phone, and takes no more', async () => {
  const { id } = await launchOnStoredTraining();
  await act(() => training.forget(id));
  expect(await storage.keys(accountKey(id, 'training/'))).toEqual([]);
  await expect(training.deleteEntry(RUN_ID)).rejects.toThrow('Sign in');
});
