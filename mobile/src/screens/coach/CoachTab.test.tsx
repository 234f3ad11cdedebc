import { DISCLAIMER, MEDICAL_REFUSAL, URGENT_HELP } from '@athlete/core/coach/notices';
import { screen } from '@testing-library/react-native';
import { coachApi } from '@/api/coach';
import { launchApp, press, signInNewAthlete, typeInto } from '../../../test/app';

async function ask(text: string) {
  await typeInto('Ask the coach', text);
  await press('Send');
}

beforeEach(async () => {
  await signInNewAthlete();
  launchApp();
  await press(/^Coach/, 'tab');
});

test('a workout is asked for, saved and started', async () => {
  await ask('arm workout, dumbbells, 20 min');
  expect(await screen.findByText('Built-in coach')).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  expect(screen.getByText('29 left today')).toBeOnTheScreen();

  await press('Save as plan note');
  await press('Saved · Open plan');
  expect(await screen.findByText('Current plan · 0 of 1 done')).toBeOnTheScreen();
  await press('Start');
  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('a medical question is refused, and an urgent one never leaves the phone', async () => {
  await ask('What should I take for knee pain?');
  expect(await screen.findByText(MEDICAL_REFUSAL)).toBeOnTheScreen();

  await ask('I don’t want to be alive');
  expect(await screen.findByText(URGENT_HELP.self_harm)).toBeOnTheScreen();
  expect((await coachApi.messages()).items).toHaveLength(2);

  await press('That’s not what I meant');
  expect(screen.getByLabelText('Ask the coach')).toHaveDisplayValue('I don’t want to be alive');
  expect(screen.queryByText(URGENT_HELP.self_harm)).toBeNull();
});
