import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

/** The name of an exported function in a `*.worker.ts` file, typed by that function. */
export interface WorkerTask<Run> {
  /** The file's path under `src/`, without `.worker.ts`. */
  file: string;
  name: string;
  readonly type?: Run;
}

export interface Workers {
  /** Input and result are cloned, and a thrown error loses its class: return expected failures as values. */
  run<Input, Result>(
    task: WorkerTask<(input: Input) => Result>,
    input: Input,
    signal?: AbortSignal,
  ): Promise<Awaited<Result>>;
  close(): Promise<void>;
}

const fromSource = import.meta.url.endsWith('.ts');
const beside = (file: string): string => new URL(file, import.meta.url).href;

/** Threads start when first needed and end when idle, so a quiet server spends no memory on them. */
export function createWorkers(): Workers {
  let pool: Piscina | undefined;
  return {
    run({ file, name }, input, signal) {
      pool ??= new Piscina({
        minThreads: 0,
        maxThreads: Math.max(2, Math.min(4, availableParallelism() - 1)),
        idleTimeout: 10_000,
      });
      return fromSource
        ? pool.run(
            { url: beside(`../${file}.worker.ts`), name, input },
            { filename: beside('fromSource.mjs'), signal },
          )
        : pool.run(input, { filename: beside(`${file.replaceAll('/', '-')}.worker.js`), name, signal });
    },
    close: async () => pool?.destroy(),
  };
}
