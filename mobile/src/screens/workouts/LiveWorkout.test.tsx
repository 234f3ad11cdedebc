import { liveDraft } from '@athlete/core/workouts/draft';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';
import { Vibration } from 'react-native';
import { storage } from '@/device/storage';
import { training, useTrainingStore } from '@/stores/training/store';
import {
  changeDraft,
  draftIn,
  LIVE_SLOT,
  putDraft,
  superviseDrafts,
  useDraftStore,
} from '@/stores/workoutDrafts';
import { launchApp, press, signInAs, signInNewAthlete, typeInto } from '../../../test/app';

const mockDrawnInputs: string[] = [];
jest.mock('@/components/ui/Input', () => {
  const { Input } = jest.requireActual('@/components/ui/Input');
  return {
    Input: (props: { label: string }) => {
      mockDrawnInputs.push(props.label);
      return <Input {...props} />;
    },
  };
});

const fiveAt100 = { reps: 5, weightKg: 100 };
const LEGS = {
  title: 'Legs',
  type: 'strength' as const,
  exercises: [{ name: 'Squat', sets: [fiveAt100, fiveAt100] }],
};
const draftsLoaded = () => waitFor(() => expect(useDraftStore.getState().loaded).toBe(true));

/** Launches with a workout in progress and follows the banner to it. */
async function openLiveWorkout() {
  await signInNewAthlete();
  await draftsLoaded();
  putDraft(LIVE_SLOT, liveDraft(randomUUID(), Date.now(), new Map(), LEGS));
  launchApp();
  await press(/Continue/);
  await screen.findByLabelText('Squat set 1 kg');
}

afterAll(superviseDrafts());
afterEach(() => act(() => putDraft(LIVE_SLOT, undefined)));

test('a tick starts a rest with a notification at its deadline, and Skip takes it back', async () => {
  await openLiveWorkout();
  await press('Squat set 1 done', 'checkbox');

  const { startedAt, endsAt } = draftIn(LIVE_SLOT)!.rest!;
  expect(endsAt - startedAt).toBe(120_000);
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ trigger: expect.objectContaining({ date: endsAt }) }),
    ),
  );
  jest.mocked(Notifications.cancelScheduledNotificationAsync).mockClear();
  await press('Skip rest');
  await waitFor(() => expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalled());
  expect(screen.queryByLabelText('Skip rest')).toBeNull();
});

test('the phone buzzes when a rest ends, but not for one that ended while it slept', async () => {
  await signInNewAthlete();
  await draftsLoaded();
  const buzz = jest.spyOn(Vibration, 'vibrate').mockClear();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
  putDraft(LIVE_SLOT, liveDraft(randomUUID(), 0, new Map(), LEGS));

  for (const [endsAt, buzzes] of [
    [900_000, 0],
    [1_000_010, 1],
  ] as const) {
    changeDraft(LIVE_SLOT, { rest: { startedAt: 0, endsAt } });
    await waitFor(() => expect(draftIn(LIVE_SLOT)?.rest).toBeUndefined());
    expect(buzz).toHaveBeenCalledTimes(buzzes);
  }
  clock.mockRestore();
});

test('a tick redraws its own row and no other field, and the clock redraws none', async () => {
  await openLiveWorkout();
  await act(training.syncNow);
  mockDrawnInputs.length = 0;
  await press('Squat set 2 done', 'checkbox');
  expect(new Set(mockDrawnInputs)).toEqual(new Set(['Squat set 2 kg', 'Squat set 2 reps']));

  mockDrawnInputs.length = 0;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(draftIn(LIVE_SLOT)!.liveSince! + 600_000);
  await screen.findByText(/^(9:59|10:00)$/);
  clock.mockRestore();
  expect(mockDrawnInputs).toEqual([]);
});

test('a set without reps cannot be ticked', async () => {
  await openLiveWorkout();
  await typeInto('Squat set 1 reps', '');
  await press('Squat set 1 done', 'checkbox');
  expect(screen.getByText('Enter the reps.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Squat set 1 done' })).not.toBeChecked();
});

test('a save that fails keeps the workout, and the next one makes one entry', async () => {
  await openLiveWorkout();
  await act(training.syncNow);
  await typeInto('Squat set 1 kg', '102,5');
  await press('Squat set 1 done', 'checkbox');
  await press('Squat set 2 done', 'checkbox');

  const write = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('The disk is full.'));
  await press('Finish');
  expect(await screen.findByText('The disk is full.')).toBeOnTheScreen();
  write.mockRestore();
  await press('Finish');

  expect(await screen.findByLabelText('Volume: 1,025 kg')).toBeOnTheScreen();
  expect(useTrainingStore.getState().workouts).toHaveLength(1);
  expect(draftIn(LIVE_SLOT)).toBeUndefined();
});

test('a draft waits for its own account', async () => {
  const owner = await signInNewAthlete();
  await draftsLoaded();
  putDraft(LIVE_SLOT, liveDraft(randomUUID(), Date.now(), new Map(), LEGS));

  await signInNewAthlete();
  await draftsLoaded();
  expect(draftIn(LIVE_SLOT)).toBeUndefined();

  await signInAs(owner);
  await draftsLoaded();
  expect(draftIn(LIVE_SLOT)?.title).toBe('Legs');
});
