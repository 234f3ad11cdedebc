import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Workout } from '@athlete/core/api/workouts';
import type { RunFacts } from '@athlete/core/runEdit';
import { planImport } from '../src/history/plan.worker';
import type { ReadOptions } from '../src/history/readers/findings';

/** What importing `content` into an empty log would add, without a server. */
export async function importFile(
  content: Buffer | string,
  options: Partial<ReadOptions> = {},
  fileName = 'file',
) {
  const folder = await mkdtemp(path.join(tmpdir(), 'athlete-import-'));
  try {
    const file = path.join(folder, 'upload');
    await writeFile(file, content);
    const plan = await planImport({
      fileName,
      file,
      routesFile: undefined,
      options: { timeZone: 'UTC', distanceUnit: 'km', ...options },
      now: 0,
      stored: [],
      progress: new Float64Array(1),
    });
    const recordsOf = (kind: string) =>
      (plan.refusal ? [] : plan.entries)
        .filter((entry) => entry.kind === kind)
        .map(({ record }) => JSON.parse(record));
    return {
      workouts: recordsOf('workout') as Omit<Workout, 'id' | 'rev'>[],
      runs: recordsOf('run') as RunFacts[],
      report: plan.refusal ? undefined : plan.report,
      refusal: plan.refusal && `${plan.refusal}: ${plan.message}`,
    };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
export type Imported = Awaited<ReturnType<typeof importFile>>;
