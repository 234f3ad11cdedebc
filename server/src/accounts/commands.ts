import { emailField, type Account } from '@athlete/core/api/accounts';
import type { Command } from 'commander';
import type { WithServices } from '../area';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { findOrCreateUser } from './signIn';

async function setRole({ db, now }: Services, typedEmail: string, role: Account['role']): Promise<void> {
  const { data: email } = emailField.safeParse(typedEmail);
  if (!email) throw new OperatorError(`${typedEmail} is not an e-mail address.`);
  if (role === 'moderator' && (await findOrCreateUser(db, email, now())).isNew) {
    console.log(`${email} had no account, so one was made. Its owner signs in as usual.`);
  }
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role })
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new OperatorError(`${email} has no account.`);
  console.log(`${email} is ${role === 'moderator' ? 'now' : 'no longer'} a moderator.`);
}

export function moderatorCommands(program: Command, withServices: WithServices): void {
  const moderator = program.command('moderator').description('choose who reviews reports');
  moderator
    .command('add <email>')
    .description('make a moderator, with effect on a running server')
    .action((email: string) => withServices((services) => setRole(services, email, 'moderator')));
  moderator
    .command('remove <email>')
    .description('make a moderator an ordinary athlete again')
    .action((email: string) => withServices((services) => setRole(services, email, 'athlete')));
}
