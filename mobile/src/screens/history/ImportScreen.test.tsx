import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { historyApi } from '@/api/history';
import { useAccountStore } from '@/stores/account';
import { launchApp, openSettings, press, signInNewAthlete } from '../../../test/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: Object.assign(jest.fn(), {
    downloadFileAsync: jest.fn(async () => ({ uri: 'file:///cache/export.zip' })),
  }),
}));

async function launchIntoSettings() {
  await signInNewAthlete();
  launchApp();
  await openSettings();
}

test('a picked file is sent by its address, and a refusal is shown with its name', async () => {
  const asset = { name: 'run.fit', uri: 'file:///cache/run.fit', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  // Only a phone's own networking can read a file by its address.
  const send = jest.spyOn(historyApi, 'send').mockRejectedValue(new Error('The FIT file is damaged.'));
  await launchIntoSettings();
  await press(/Import history/);
  await press('Choose a file');
  expect(await screen.findByText('The FIT file is damaged.')).toBeOnTheScreen();
  expect(screen.getByText('run.fit')).toBeOnTheScreen();
  expect(send.mock.calls[0]?.[0]).toMatchObject({ dryRun: true, document: { formPart: { uri: asset.uri } } });
});

test('the export is downloaded with the token and handed to the share sheet', async () => {
  await launchIntoSettings();
  await press(/Export everything/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///cache/export.zip', expect.anything()));
  const [url, , options] = jest.mocked(File.downloadFileAsync).mock.calls[0]!;
  expect(url).toMatch(/\/export$/);
  expect(options?.headers).toEqual({ Authorization: `Bearer ${useAccountStore.getState().token}` });
});
