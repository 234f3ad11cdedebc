import type { Command } from 'commander';
import type { WithServices } from '../area';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';

async function listSuspended({ db }: Services): Promise<void> {
  const athletes = await db
    .selectFrom('users')
    .select(['handle', 'email'])
    .where('status', '=', 'suspended')
    .orderBy('handleKey')
    .execute();
  console.log(
    athletes.map(({ handle, email }) => `@${handle}\t${email ?? ''}`).join('\n') || 'Nobody is suspended.',
  );
}

async function liftSuspension({ db }: Services, who: string): Promise<void> {
  const key = who.trim().replace(/^@/, '').toLowerCase();
  const athlete = await db
    .updateTable('users')
    .set({ status: 'active' })
    .where((eb) => eb('handleKey', '=', key).or('email', '=', key))
    .where('status', '=', 'suspended')
    .returning('handle')
    .executeTakeFirst();
  if (!athlete) throw new OperatorError(`No suspended athlete has the handle or e-mail address ${who}.`);
  console.log(`@${athlete.handle} is no longer suspended.`);
}

export function suspensionCommands(program: Command, withServices: WithServices): void {
  const suspension = program.command('suspension').description('see and lift suspensions');
  suspension
    .command('list')
    .description('show who is suspended')
    .action(() => withServices(listSuspended));
  suspension
    .command('lift <handle-or-email>')
    .description('lift a suspension, with effect on a running server')
    .action((who: string) => withServices((services) => liftSuspension(services, who)));
}
