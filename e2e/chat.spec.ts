import type { WebSocketRoute } from '@playwright/test';
import { button, shown, signIn, tab } from './support/athletes';
import { bubbles, openChatWith, say } from './support/chat';
import { expect, test } from './support/fixtures';
import { enterFlightMode } from './support/network';

test('two athletes chat, with unread marks, and sending is off while offline', async ({ page, newPhone }) => {
  const partner = await newPhone();
  await signIn(partner, 'partner');
  await signIn(page);
  await openChatWith(page, 'partner');
  await say(page, 'Track at seven?');

  await expect(tab(partner, 'Messages')).toContainText('1');
  await tab(partner, 'Messages').click();
  await button(partner, 'Test tester, 1 unread, Track at seven?').click();
  await say(partner, 'See you there');
  await expect(bubbles(page)).toHaveText(['Track at seven?', 'See you there']);
  await button(partner, 'Back').click();
  await expect(button(partner, 'Test tester, You: See you there')).toBeVisible();
  await expect(tab(partner, 'Messages')).not.toContainText('1');

  await enterFlightMode(page);
  await page.getByLabel('Message', { exact: true }).fill('Running late');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('a dropped socket reconnects and fetches what it missed, in order and once', async ({
  page,
  newPhone,
}) => {
  const partner = await newPhone();
  await signIn(partner, 'partner');
  let socket: WebSocketRoute | undefined;
  let cut = false;
  await page.routeWebSocket(/\/ws/, (route) => {
    if (cut) return route.close();
    socket = route;
    route.connectToServer();
  });
  await signIn(page);
  await openChatWith(page, 'partner');
  await say(page, 'One');
  await expect(bubbles(page)).toHaveText(['One']);

  cut = true;
  await socket!.close();
  await expect(shown(page, 'Connecting…')).toBeVisible();
  await openChatWith(partner, 'tester');
  await say(partner, 'Two');
  await say(partner, 'Three');
  await expect(bubbles(partner)).toHaveCount(3);
  await expect(bubbles(page)).toHaveCount(1);

  cut = false;
  await expect(bubbles(page)).toHaveText(['One', 'Two', 'Three'], { timeout: 45_000 });
});
