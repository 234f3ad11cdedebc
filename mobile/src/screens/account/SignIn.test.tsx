import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { useAccountStore } from '@/stores/account';
import { launchApp, press, typeInto, uniqueHandle } from '../../../test/app';

test('a newcomer signs in, sets up a profile and has the token in the keychain', async () => {
  const handle = uniqueHandle();
  launchApp();

  await typeInto('E-mail', 'not an address');
  await press('Send code');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();

  await typeInto('E-mail', ` ${handle}@Example.com `);
  await press('Send code');
  await typeInto('Code', '000 000');
  await press('Sign in');
  await typeInto('Handle', handle);
  await typeInto('Display name', 'Test athlete');
  await press('Save profile');

  expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
  const { account, token } = useAccountStore.getState();
  expect(account).toMatchObject({ handle, email: `${handle}@example.com` });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});
