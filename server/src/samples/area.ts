import { pluralize } from '@athlete/core/text';
import type { Area } from '../area';
import { deleteAccount } from '../deletion/deleteAccount';
import type { Services } from '../services';
import { addSamples } from './addSamples';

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

export const samplesArea: Area = {
  addSamples,
  commands(program, withServices) {
    program
      .command('samples')
      .description('manage the sample athletes')
      .command('remove')
      .description('remove the sample athletes and all that they posted')
      .action(() => withServices(removeSamples));
  },
};
