import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { chatApi } from '@/api/chat';
import { launchApp, press, signInNewAthlete, typeInto } from '../../../test/app';
import { chatEmitter } from '../../../test/chatEmitter';

const fromApp = jest.fn();
chatEmitter.on('fromApp', fromApp);
const shownMessages = () => screen.queryAllByTestId('message').map((bubble) => bubble.props.children);

async function openChat() {
  fromApp.mockClear();
  const partner = await signInNewAthlete({ displayName: 'Partner' });
  const me = await signInNewAthlete();
  launchApp();
  await press('Search');
  await typeInto('Search by handle', partner.handle!);
  await press(/Partner/);
  await press('Message');
  await screen.findByText('Say hello');
  const { id: conversationId } = await chatApi.start(partner.id);

  const arrive = (seq: number, text: string, { id = randomUUID() as string, senderId = partner.id } = {}) =>
    act(
      () =>
        void chatEmitter.emit('toApp', {
          type: 'message.new',
          message: { id, conversationId, senderId, seq, text, createdAt: new Date().toISOString() },
        }),
    );
  return { me, conversationId, arrive };
}

test('messages show in order and once, and the newest is marked read', async () => {
  const { conversationId, arrive } = await openChat();
  const id = randomUUID();
  arrive(2, 'Second', { id });
  arrive(1, 'First');
  arrive(2, 'Second', { id });

  await waitFor(() => expect(shownMessages()).toEqual(['First', 'Second']));
  await waitFor(() =>
    expect(fromApp).toHaveBeenLastCalledWith({ type: 'message.read', conversationId, messageId: id }),
  );
});

test('a refused message returns to the field, and goes again with the same id', async () => {
  const { me, arrive } = await openChat();
  await typeInto('Message', 'On my way');
  await press('Send');
  const [{ id }] = fromApp.mock.lastCall;
  act(
    () => void chatEmitter.emit('toApp', { type: 'error', code: 'unavailable', message: 'Try again.', id }),
  );
  expect(await screen.findByDisplayValue('On my way')).toBeOnTheScreen();

  await press('Send');
  expect(fromApp).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: 'message.send', id, text: 'On my way' }),
  );
  arrive(1, 'On my way', { id, senderId: me.id });
  await waitFor(() => expect(shownMessages()).toEqual(['On my way']));

  act(() => void chatEmitter.emit('connection', false));
  await typeInto('Message', 'Later');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
