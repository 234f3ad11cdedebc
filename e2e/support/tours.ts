import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { leg } from '../../core/test/traces';
import type { TrialServer } from '../../scripts/trialServer';
import { STRONG_CSV } from '../../server/test/historyFiles';
import { button, createAthlete, shown, signIn, tab } from './athletes';
import { bubbles, openChatWith, say } from './chat';
import { ask } from './coach';
import { finishRun, openRecorder, playFixes, simulateGps, startRun } from './gps';
import { photoFile, pickFile, publish } from './posts';
import { lakeLoop, logSeason } from './season';

/** Called at each screen, sheet or dialog of a tour, once `sign` shows that it is there. */
type Look = (name: string, sign: Locator) => Promise<void>;
type Tour = (page: Page, look: Look, server: TrialServer) => Promise<void>;

const LONG_NAME = 'Maximiliana Wolkenstein-Rodenegg';
const LONG_HANDLE = 'maximiliana_wolkenst';

const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name, exact: true });

/** Opens a sheet, looks at it and closes it. */
async function peek(opener: Locator, name: string, look: Look): Promise<void> {
  const close = button(opener.page().getByRole('dialog'), 'Close');
  await opener.click();
  await look(name, close);
  await close.click();
}

const arriving: Tour = async (page, look) => {
  const author = await createAthlete(page.request, LONG_HANDLE, {
    displayName: LONG_NAME,
    sport: 'Triathlon',
  });
  const post = await publish(page, author, 'Hill repeats before work');
  await author.call('POST', `/posts/${post.id}/comments`, { id: randomUUID(), text: 'Eight of them.' });
  await page.goto('/app/');
  await look('Sign-in', button(page, 'Send code'));
  await button(page, 'Continue as guest').click();
  await look('Feed as a guest', shown(page, post.caption));
  await button(page, 'Search').click();
  await page.getByRole('textbox').fill('max');
  await look('Search', button(page, /^Maximiliana/));
  await button(page, /^Maximiliana/).click();
  await look('Profile', button(page, 'Follow'));
  await page.goto(`/app/p/${post.id}`);
  await look('Post', shown(page, 'Eight of them.'));
  await button(page, /^Like/).click();
  await look('Sign-up prompt', button(page, 'Sign up or sign in'));
  await button(page, 'Sign up or sign in').click();
  await page.getByLabel('E-mail', { exact: true }).fill('newcomer@example.com');
  await button(page, 'Send code').click();
  await look('Code', page.getByLabel('Code', { exact: true }));
  await page.getByLabel('Code', { exact: true }).fill('000000');
  await button(page, 'Sign in').click();
  await look('Profile setup', button(page, 'Save profile'));
};

const sharing: Tour = async (page, look, server) => {
  const other = await createAthlete(page.request, LONG_HANDLE, { displayName: LONG_NAME });
  const post = await publish(page, other, 'Hill repeats before work');
  const athlete = await signIn(page);
  await look('Feed', shown(page, post.caption));
  await button(page, 'Post options').click();
  await look('Post options', button(page, 'Report'));
  await button(page, 'Report').click();
  await page.getByRole('checkbox', { name: 'Spam' }).click();
  await look('Report', button(page, 'Send report'));
  await button(page, 'Send report').click();
  await button(page, 'Post a photo or video').click();
  await pickFile(button(page, 'Choose from library'), await photoFile());
  await look('New post', button(page, 'Publish'));

  await openChatWith(page, LONG_HANDLE);
  await say(page, 'Track at seven? I can bring the stopwatch.');
  await look('Conversation', bubbles(page));
  await page.goto('/app/messages');
  await look('Messages', button(page, /^Maximiliana/));

  await server.run('moderator', 'add', athlete.email, '--local');
  await page.goto('/app/settings');
  await look('Settings', button(page, 'Moderation queue'));
  await button(page, 'Moderation queue').click();
  await look('Moderation queue', button(page, /^Post by/));
  await button(page, /^Post by/).click();
  await look('Report under review', button(page, 'Dismiss'));
  await athlete.call('PUT', `/users/${other.id}/block`);
  await page.goto('/app/settings');
  await button(page, 'Blocked athletes').click();
  await look('Blocked athletes', button(page, /^Unblock/));
  await button(page, 'Back').click();
  await button(page, 'Delete account').click();
  await look('Delete account', button(page, 'Delete for good'));
  await page.goto('/app/u/tester');
  await look('Own profile', button(page, 'Edit profile'));
  await button(page, 'Edit profile').click();
  await look('Edit profile', page.getByLabel('Display name'));
};

async function signInWithSeason(page: Page): Promise<string> {
  await simulateGps(page);
  const runId = await logSeason(await signIn(page));
  await page.goto('/app/train');
  await expect(button(page, /^Lake loop/)).toBeVisible();
  return runId;
}

const lifting: Tour = async (page, look) => {
  await signInWithSeason(page);
  await button(page, /^Push day/)
    .first()
    .click();
  await look('Workout', button(page, 'Repeat workout'));
  await button(page, 'Edit workout').click();
  await look('Workout editor', button(page, 'Save'));
  await button(page, 'Back').click();
  await button(page, 'Repeat workout').click();
  await page.getByRole('checkbox', { name: 'Bench Press set 1 done' }).click();
  await look('Live workout', page.getByRole('timer'));
  await peek(button(page, 'Bench Press options'), 'Exercise options', look);
  await peek(button(page, 'Bench Press set 2 options'), 'Set options', look);
  await button(page, 'Add exercise').click();
  await look('Exercise picker', page.getByRole('textbox', { name: 'Search exercises' }));
  await button(page, 'Back').click();
  await button(page, 'Finish').click();
  await look('Unticked sets', button(page, 'Leave them out'));
  await button(page, 'Leave them out').click();
  await look('Finished workout', button(page, 'Done'));
  await page.goto('/app/exercises');
  await look('Exercises', button(page, /^Squat/));
  await peek(button(page, /^Squat/), 'Rename an exercise', look);
};

const running: Tour = async (page, look) => {
  await signInWithSeason(page);
  await button(page, /^Lake loop/).click();
  await look('Run', shown(page, 'Best efforts'));
  await button(page, 'Trim run').click();
  await look('Trim a run', button(page, 'Save trim'));
  await page.goto('/app/run/edit');
  await look('Run by hand', button(page, 'Save run'));
  await button(page, 'Back').click();
  await openRecorder(page);
  await look('Run recorder', button(page, 'Start'));
  await button(page, /^Race yourself/).click();
  await look('Choose a rival', button(page, /^Best 5 km/));
  await button(page, /^Best 5 km/).click();
  await startRun(page);
  await playFixes(page, leg({ metres: 2_400, seconds: 690, course: lakeLoop }));
  await look('Run in progress', button(page, 'Pause'));
  await button(page, 'Back').click();
  await look('Log under a run in progress', button(page, /Run in progress/));
  await button(page, /Run in progress/).click();
  await finishRun(page);
  await look('Run summary', button(page, 'Save run'));
};

const reviewing: Tour = async (page, look) => {
  await signInWithSeason(page);
  await look('Log', button(page, /^Lake loop/));
  await button(page, 'Add a session').click();
  await look('Add a session', button(page, 'New workout'));
  await button(page, 'Add a session').click();
  await tab(page, 'Progress').click();
  await look('Progress', page.locator('canvas').first());
  await peek(button(page, /^Exercise: /), 'Choose an exercise', look);
  await button(page, 'Records').click();
  await look('Records', button(page, /^Best pace/).first());
  await button(page, 'Back').click();
  await button(page, 'Calendar').click();
  await button(page, /^Sun 8 Mar/).click();
  await look('Calendar', button(page, 'Previous month'));
  await page.goto('/app/week/2026-03-02');
  await look('Week', button(page, /^Lake loop/));
  await page.goto('/app/import');
  await look('Import', button(page, 'Choose a file'));
  const file = { name: 'strong.csv', mimeType: 'text/csv', buffer: Buffer.from(STRONG_CSV) };
  await pickFile(button(page, 'Choose a file'), file);
  await look('Import preview', page.getByRole('radio', { name: 'Pounds' }));
};

const planning: Tour = async (page, look) => {
  await signInWithSeason(page);
  await tab(page, 'Coach').click();
  await look('Coach', button(page, 'Plan my week'));
  await peek(button(page, 'Preview what is sent'), 'What is sent', look);
  await ask(page, 'my chest hurts and I feel faint');
  await look('Urgent help', button(page, 'That’s not what I meant'));
  await ask(page, 'Plan my week: lift on tue and fri, run on wed and sun, 45 min');
  await look('A plan', button(page, 'Save as plan note'));
  await button(page, 'Save as plan note').click();
  await button(page, 'Saved · Open plan').click();
  await look('Plan note', button(page, 'Adjust with the coach'));
  await button(page, 'Back').click();
  await button(page, 'What the coach remembers').click();
  await look('Coach memory', heading(page, /coach remembers/i));
  await peek(button(page, /^Time per session/), 'Change a memory', look);
  await button(page, 'Back').click();
  await tab(page, 'Train').click();
  await look('Log with today’s session', button(page, 'Start'));
  await tab(page, 'Plans').click();
  await look('Plans', button(page, /Current plan/));
};

/** Between them, these walks open every screen, and the main sheets and dialogs. */
export const TOURS = { arriving, sharing, lifting, running, reviewing, planning };
