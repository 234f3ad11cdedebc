import path from 'node:path';
import type { Command } from 'commander';
import type { WithServices } from '../area';
import { backUp, moveToPostgres, restore, type Progress } from './backups';

const PROGRESS_EVERY_MS = 2_000;

/** Prints a count every two seconds while it grows, and once more when the next thing starts. */
async function showingProgress(
  start: string,
  work: (progress: Progress) => Promise<void>,
  end: string,
): Promise<void> {
  let unprinted: { what: string; count: number } | undefined;
  let printedAt = Date.now();
  function print(): void {
    if (unprinted) console.log(`  ${unprinted.what}: ${unprinted.count.toLocaleString('en-US')}`);
    unprinted = undefined;
    printedAt = Date.now();
  }

  console.log(start);
  await work((what, count) => {
    if (unprinted && unprinted.what !== what) print();
    unprinted = { what, count };
    if (Date.now() - printedAt >= PROGRESS_EVERY_MS) print();
  });
  print();
  console.log(end);
}

export function operatorCommands(program: Command, withServices: WithServices): void {
  program
    .command('backup <folder>')
    .description('copy the database and media to a new folder; the server may keep running')
    .action((folder: string) =>
      withServices((services) =>
        showingProgress(
          'Backing up the database and media',
          (progress) => backUp(services, path.resolve(folder), progress),
          `The backup is in ${folder}`,
        ),
      ),
    );

  program
    .command('restore <folder>')
    .description('fill an empty database and its media store from a backup')
    .action((folder: string) =>
      withServices((services) =>
        showingProgress(
          `Restoring from ${folder}`,
          (progress) => restore(services, path.resolve(folder), progress),
          'Restored. Start the server.',
        ),
      ),
    );

  program
    .command('move-to-postgres')
    .description('copy the SQLite database in DATA_DIR to DATABASE_URL; stop the server first')
    .action(() =>
      withServices((services) =>
        showingProgress(
          'Moving to PostgreSQL',
          (progress) => moveToPostgres(services, progress),
          'Moved. Start the server with DATABASE_URL set. The SQLite file was kept.',
        ),
      ),
    );
}
