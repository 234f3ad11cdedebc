import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { Linking, Platform } from 'react-native';
import { http } from '@/api/client';
import '@/boot/runRecording';
import { launchApp, press, signInNewAthlete } from '../../../test/app';
import { deliverFixes, leg, phoneLocation, setClock } from '../../../test/gps';

const { phone } = phoneLocation();
const allowed = { ...phone };

async function openRecorder(changes: Partial<typeof phone> = {}) {
  Object.assign(phone, allowed, changes);
  await signInNewAthlete();
  launchApp();
  await press(/Train/, 'tab');
  await press('Add a session');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Start run' })).at(-1)!);
}

it('records a run from the location task, speaks its split, and saves it to the server', async () => {
  setClock(0);
  await openRecorder();
  await screen.findByText('Finding GPS…');
  await press(/Spoken splits/, 'switch');
  await press('Start');
  await screen.findByRole('button', { name: 'Pause' });
  await act(() => deliverFixes(leg({ metres: 1_000, seconds: 300 })));
  await screen.findByLabelText('Kilometres: 1.00');
  expect(speak).toHaveBeenCalledWith('1 kilometre. Last kilometre, 5 minutes.', expect.anything());

  await press('Pause');
  fireEvent(await screen.findByRole('button', { name: 'Hold to finish' }), 'pressIn');
  await screen.findByLabelText('Average pace: 5:00 /km');
  await press('Save run');
  await waitFor(async () => expect((await http.get('/runs')).data.items).toMatchObject([{ movingSec: 300 }]));
  expect(phone.tracking).toBeUndefined();
});

const approximate =
  Platform.OS === 'ios' ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } };

it.each([
  ['Location access is denied', { foreground: { granted: false } }],
  ['Your location is only approximate', { foreground: { granted: true, ...approximate } }],
  ['Location is switched off', { servicesOn: false }],
])('says "%s", and offers Settings and a typed run', async (title, changes) => {
  const opened = jest.fn(async () => undefined);
  jest.spyOn(Linking, 'openSettings').mockImplementation(opened);
  jest.spyOn(Linking, 'sendIntent').mockImplementation(opened);
  await openRecorder(changes);
  await screen.findByText(title);
  expect(screen.getByRole('button', { name: 'Enter a run by hand' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  await press('Open settings');
  expect(opened).toHaveBeenCalledTimes(1);

  Object.assign(phone, allowed);
  await press('Check again');
  await screen.findByRole('button', { name: 'Start' });
});

it('warns without the background permission, and still lets a run start', async () => {
  await openRecorder({ background: { granted: false, canAskAgain: true } });
  await screen.findByText('Recording stops while the screen is off');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  await press('Allow');
  await waitFor(() => expect(screen.queryByText('Recording stops while the screen is off')).toBeNull());
});
