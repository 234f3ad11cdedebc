import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { absoluteUrl } from '@/api/client';
import { endSession } from '@/stores/account';
import { useGateStore } from '@/stores/gate';
import { launchApp, press, signInNewAthlete } from '../../test/app';

test.each([
  ['a web link', absoluteUrl],
  ['the app’s own scheme', (path: string) => `athlete:/${path}`],
])('on a first launch, %s opens the profile, and Back leads to Feed', async (_kind, linkTo) => {
  const { handle } = await signInNewAthlete();
  await endSession();
  useGateStore.setState(useGateStore.getInitialState());
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(linkTo(`/u/${handle}`));

  launchApp();
  await press('Follow');
  expect(await screen.findByText(`Sign up to follow @${handle}`)).toBeOnTheScreen();
  await press('Not now');
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Explore', selected: true })).toBeOnTheScreen();
});
