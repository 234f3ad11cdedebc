import type { Account, AccountChanges } from '@athlete/core/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { accountsApi } from '@/api/accounts';
import { http } from '@/api/client';
import { App } from '@/boot/App';
import { queryClient } from '@/hooks/queryClient';
import { beginSession, endSession } from '@/stores/account';
import { browseAsGuest, useGateStore } from '@/stores/gate';

// Cache timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  await act(endSession);
  useGateStore.setState(useGateStore.getInitialState());
  queryClient.clear();
  await AsyncStorage.clear();
});

export function uniqueHandle(): string {
  return `t${randomUUID().slice(0, 8)}`;
}

export type TestAthlete = Account & {
  token: string;
  /** Calls the API as this athlete and returns the reply's body. */
  call: <Body>(method: string, url: string, data?: object) => Promise<Body>;
};

/** Makes an account on the real server. */
export async function createAthlete(changes: AccountChanges = {}): Promise<TestAthlete> {
  const handle = uniqueHandle();
  const { token } = await accountsApi.verifyCode(`${handle}@example.com`, '000000');
  const call: TestAthlete['call'] = async (method, url, data = {}) =>
    (await http.request({ method, url, data, headers: { Authorization: `Bearer ${token}` } })).data;
  return {
    ...(await call<Account>('PATCH', '/me', { handle, displayName: 'Test athlete', ...changes })),
    token,
    call,
  };
}

/** Leaves the phone signed in to the account, as the server now has it. */
export async function signInAs({ token }: TestAthlete): Promise<void> {
  await beginSession(token, await accountsApi.read(token));
  browseAsGuest();
}

export async function signInNewAthlete(changes: AccountChanges = {}): Promise<TestAthlete> {
  const athlete = await createAthlete(changes);
  await signInAs(athlete);
  return athlete;
}

/** Launches the whole app, as the phone does. */
export function launchApp(): void {
  render(<App />);
}

export async function press(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openSettings(): Promise<void> {
  await press('Your profile');
  await press('Settings');
}
