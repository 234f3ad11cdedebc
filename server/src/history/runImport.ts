import type { ImportOptions, ImportReport } from '@athlete/core/api/history';
import type { NotNull } from 'kysely';
import { tooLarge, unusableFile } from '../http/errors';
import type { Services } from '../services';
import type { WorkerTask } from '../workers/workers';
import { beginImport, undoImport } from './imports';
import { IMPORT_LIMITS } from './limits';
import type { Plan, planImport, PlanRequest } from './plan.worker';
import { updateRunningImport, writeEntries } from './writeEntries';

export interface Upload {
  fileName: string;
  /** In a scratch folder of its own. */
  file: string;
  options: ImportOptions;
  /** Starts the reading when a worker can be spared for it. */
  inLane: (read: () => Promise<Plan>) => Promise<Plan>;
}

const planTask: WorkerTask<typeof planImport> = { file: 'history/plan', name: 'planImport' };

const REPORT_EVERY_MS = 1_000;
/** The share of the progress bar that reading takes. Writing takes the rest. */
const READING = 0.9;

async function plan(
  { db, now, workers }: Services,
  userId: string,
  { fileName, file, options, inLane }: Upload,
  channels: Pick<PlanRequest, 'routesFile' | 'progress'>,
): Promise<Plan> {
  const account = await db
    .selectFrom('users')
    .select(['timeZone', 'units'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const stored = await db
    .selectFrom('trainingEntries')
    .select(['kind', 'origin', 'record'])
    .where('userId', '=', userId)
    .where('record', 'is not', null)
    .$narrowType<{ record: NotNull }>()
    .execute();
  const { timeZone = account.timeZone, weightUnit } = options;
  const reading = { timeZone, weightUnit, distanceUnit: account.units };
  const request = { ...channels, fileName, file, stored, options: reading, now: now() };
  return inLane(() => {
    const { readingMinutes } = IMPORT_LIMITS;
    const deadline = AbortSignal.timeout(readingMinutes * 60_000);
    return workers.run(planTask, request, deadline).catch((error: unknown) => {
      if (!deadline.aborted) throw error;
      throw tooLarge(`Reading it took over ${readingMinutes} minutes. Import it in smaller parts.`);
    });
  });
}

/** Reads the whole upload in a worker before writing any of it, and takes back what it wrote if it then fails. */
export async function runImport(services: Services, userId: string, upload: Upload): Promise<ImportReport> {
  const { db, now, log } = services;
  const { dryRun } = upload.options;
  const id = await beginImport(services, userId, upload.fileName);
  const readShare = new Float64Array(new SharedArrayBuffer(Float64Array.BYTES_PER_ELEMENT));
  let writtenShare = 0;
  const reporting = setInterval(() => {
    const read = readShare[0] ?? 0;
    const progress = dryRun ? read : read * READING + writtenShare * (1 - READING);
    // If the import has been stopped, its next write finds that out.
    updateRunningImport(db, id, { progress, seenAt: now() }).catch(() => undefined);
  }, REPORT_EVERY_MS);

  let isKept = false;
  try {
    const routesFile = `${upload.file}.routes`;
    const planned = await plan(services, userId, upload, {
      routesFile: dryRun ? undefined : routesFile,
      progress: readShare,
    });
    if (planned.refusal) throw (planned.refusal === 'tooLarge' ? tooLarge : unusableFile)(planned.message);
    const { entries, report } = planned;
    if (dryRun) return { id, ...report };
    if (report.needsWeightUnit) {
      throw unusableFile(
        'The file does not state its weight unit. Send weightUnit as kg or lb.',
        'weight_unit_needed',
      );
    }
    await writeEntries(
      services,
      { userId, importId: id },
      entries,
      routesFile,
      (share) => (writtenShare = share),
    );
    const { workouts, sets, runs } = report;
    await updateRunningImport(db, id, { status: 'done', progress: 1, workouts, sets, runs });
    isKept = true;
    return { id, ...report };
  } finally {
    clearInterval(reporting);
    if (!isKept) {
      await undoImport(services, userId, id).catch((err: unknown) =>
        log.warn({ err }, 'An import was left for the job to undo'),
      );
    }
  }
}
