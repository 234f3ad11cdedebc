import { instantField } from '@athlete/core/api/fields';
import { runContentSchema } from '@athlete/core/api/runs';
import { workoutContentSchema } from '@athlete/core/api/workouts';
import { applyRunEdit } from '@athlete/core/runEdit';
import * as z from 'zod';
import { EXPORT_FORMAT } from '../exportFormat';
import { IMPORT_LIMITS, tooManyEntries, UnusableFile } from '../limits';
import { skippedFile, type FileFindings } from './findings';

const recordsSchema = z.object({
  format: z.literal(EXPORT_FORMAT.format),
  version: z.int(),
  workouts: z.array(z.unknown()),
  runs: z.array(z.unknown()),
});
const exportedWorkout = workoutContentSchema.extend({ createdAt: instantField.optional() });
const exportedRun = runContentSchema
  .required({ distanceM: true, movingSec: true })
  .extend({ id: z.string() });

function parseJson(bytes: Buffer | undefined): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function describe({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.')}: ${issue?.message}`;
}

/** Gives the runs one at a time, so that only one route is in memory. */
export async function* readOwnExport(
  name: string,
  bytes: Buffer,
  routeOf: (runId: string) => Promise<Buffer | undefined>,
): AsyncGenerator<FileFindings> {
  const records = recordsSchema.safeParse(parseJson(bytes)).data;
  if (!records) throw new UnusableFile('This JSON file is not an export of this app, or it is damaged.');
  if (records.version > EXPORT_FORMAT.version)
    throw new UnusableFile('A newer version of this app made this export.');
  if (records.workouts.length + records.runs.length > IMPORT_LIMITS.entries) throw tooManyEntries();

  const found: FileFindings = { workouts: [], runs: [], skipped: [] };
  for (const [index, record] of records.workouts.entries()) {
    const { data, error } = exportedWorkout.safeParse(record);
    if (error) found.skipped.push({ name: `${name}, workout ${index + 1}`, reason: describe(error) });
    else {
      const { createdAt, ...workout } = data;
      found.workouts.push({ workout, createdAt });
    }
  }
  yield found;

  for (const [index, record] of records.runs.entries()) {
    const run = exportedRun.safeParse(record);
    const routeBytes = run.success ? await routeOf(run.data.id) : undefined;
    const { data, error } =
      run.success && routeBytes
        ? exportedRun.safeParse({ ...run.data, route: parseJson(routeBytes) ?? null })
        : run;
    yield error
      ? skippedFile(`${name}, run ${index + 1}`, describe(error))
      : { workouts: [], runs: [{ ...applyRunEdit(data), isStated: true }], skipped: [] };
  }
}
