import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SETTING_NAMES, type Environment } from '../src/settings';
import { createClient, setUpAthlete } from './client';

const SERVER_DIR = path.resolve(import.meta.dirname, '..');
/** Node's arguments for running the `athlete` command. */
export const BUILT = [path.join(SERVER_DIR, 'dist/athlete.js')];
export const FROM_SOURCE = ['--import', 'tsx', path.join(SERVER_DIR, 'src/main.ts')];

/** Starts Node with only the given settings, whatever the developer's shell has. */
function spawnNode(args: string[], env: Environment) {
  const inherited = Object.entries(process.env).filter(([name]) => !SETTING_NAMES.includes(name));
  const child = spawn(process.execPath, args, {
    cwd: SERVER_DIR,
    env: { ...Object.fromEntries(inherited), PORT: '0', ...env },
  });
  const output: string[] = [];
  const lines = createInterface(child.stdout).on('line', (line) => output.push(line));
  createInterface(child.stderr).on('line', (line) => output.push(line));
  const kill = () => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code as number | null;
  });
  return { child, output, lines, exited };
}

export async function runCommand(args: string[], env: Environment, program = FROM_SOURCE) {
  const { exited, output } = spawnNode([...program, ...args], env);
  return { code: await exited, output: output.join('\n') };
}

/** `athlete serve` in a process of its own. */
export async function startProcess(env: Environment, { program = BUILT, flags = ['--local'] } = {}) {
  const { child, output, lines, exited } = spawnNode([...program, 'serve', ...flags], env);
  const url = await new Promise<string>((resolve, reject) => {
    lines.on('line', (line) => {
      const address = / is at (http\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${output.join('\n')}`)));
  });
  const guest = createClient(url);
  return {
    url,
    pid: child.pid!,
    output,
    guest,
    /** Needs `--local`. */
    async signIn(handle: string) {
      const { body } = await guest.post('/auth/verify', { email: `${handle}@example.com`, code: '000000' });
      return setUpAthlete(url, body.token, handle);
    },
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
