import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { version } from '../../../package.json';
import type { WithServices } from '../area';
import { areas } from '../areas';
import { closeServices, openServices } from '../openServices';
import { OperatorError } from '../operatorError';
import { defaultDataDir, readSettings, type Environment, type Settings } from '../settings';
import { serve } from './serve';

/** After `npm start`, a command without `--local` would quietly work on a new, empty database. */
function refuseWrongFolder(settings: Settings, { DATA_DIR, DATABASE_URL }: Environment): Settings {
  if (!DATA_DIR && !DATABASE_URL && !existsSync(settings.DATA_DIR) && existsSync(defaultDataDir(true))) {
    throw new OperatorError('The only data here was made with --local. Add --local, or set DATA_DIR.');
  }
  return settings;
}

export function createProgram(environment: Environment): Command {
  const program = new Command('athlete')
    .description('The Athlete Social Fitness server. Settings come from the environment.')
    .version(version)
    .option('--local', 'for this computer only: separate data, and the code 000000 signs anyone in')
    .configureHelp({ showGlobalOptions: true });

  const settings = (): Settings => readSettings(environment, program.opts<{ local?: true }>().local ?? false);
  const withServices: WithServices = async (work) => {
    const services = await openServices(refuseWrongFolder(settings(), environment));
    await work(services).finally(() => closeServices(services));
  };

  program
    .command('serve')
    .description('run the API and the web app')
    .option('--samples', 'add sample athletes and posts to an empty database')
    .action(({ samples }: { samples?: true }) => serve(settings(), samples ?? false));
  for (const area of areas) area.commands?.(program, withServices);
  return program;
}
