import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { pluralize } from '@athlete/core/text';
import type { Area } from '../area';
import { deleteAccount } from '../deletion/deleteAccount';
import type { Services } from '../services';
import { addSamples, hasAthletes } from './addSamples';

async function removeSamples(services: Services): Promise<void> {
  const samples = await services.db
    .selectFrom('users')
    .select('id')
    .where('isSample', '=', 1)
    .where('deletedAt', 'is', null)
    .execute();
  for (const { id } of samples) {
    await deleteAccount(services, id);
    await services.purgeAccount(id);
  }
  console.log(`Removed ${pluralize(samples.length, 'sample athlete')} and their posts.`);
}

/** Drawing takes over 100 MB that the allocator never gives back, so the server has another process do it. */
async function addSamplesApart({ db, settings }: Services): Promise<void> {
  if (await hasAthletes(db)) return;
  const command = [...process.execArgv, ...process.argv.slice(1, 2), 'samples', 'add'];
  await promisify(execFile)(process.execPath, settings.local ? [...command, '--local'] : command);
}

export const samplesArea: Area = {
  addSamples: addSamplesApart,
  commands(program, withServices) {
    const samples = program.command('samples').description('manage the sample athletes');
    samples.command('add', { hidden: true }).action(() => withServices(addSamples));
    samples
      .command('remove')
      .description('remove the sample athletes and all that they posted')
      .action(() => withServices(removeSamples));
  },
};
