import * as z from 'zod';
import { pageOf } from './envelope';
import { idField, instantField } from './fields';
import { MAX_PAUSES, runContentSchema, runSummarySchema, type RunSummary } from './runs';
import { workoutContentSchema, workoutSchema, type WorkoutContent } from './workouts';

/** A workout or run as the log shows it, whether or not the server has seen it. */
export type WorkoutEntry = WorkoutContent & { id: string };
export type RunEntry = Omit<RunSummary, 'rev' | 'status'>;

export type EntryKind = 'workout' | 'run';

/** The revision that an edit was made on. A new record has none. */
const baseRev = z.int().min(0).nullish();

export const workoutSave = workoutContentSchema.extend({ baseRev });
export type WorkoutSave = z.infer<typeof workoutSave>;

/** Epoch milliseconds, as in a route, or an instant, as in the rest of a run. */
const moment = z.number().or(instantField.transform(Date.parse));

export const runSave = runContentSchema.extend({
  baseRev,
  movingSec: z.number().overwrite(Math.round).pipe(runContentSchema.shape.movingSec.unwrap()).optional(),
  pauses: z
    .array(z.object({ from: moment, to: moment }))
    .max(MAX_PAUSES)
    .optional(),
});
export type RunSave = z.infer<typeof runSave>;

/** `route=false` spares a phone the download of what it has just sent. */
export const runSaveQuery = z.object({ route: z.stringbool().default(true) });

export const deletionQuery = z.object({ baseRev: z.coerce.number().int().min(0).optional() });

export const tombstoneSchema = z.object({ id: idField, rev: z.int() });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** The latest state of one record. `record` is null once it is deleted. */
const trainingChangeSchema = z.discriminatedUnion('kind', [
  tombstoneSchema.extend({ kind: z.literal('workout'), record: workoutSchema.nullable() }),
  tombstoneSchema.extend({ kind: z.literal('run'), record: runSummarySchema.nullable() }),
]);
export type TrainingChange = z.infer<typeof trainingChangeSchema>;

/** `cursor` is where to ask from next time, also on the last page. */
export const trainingChangesSchema = pageOf(trainingChangeSchema).extend({ cursor: z.string() });
export type TrainingChanges = z.infer<typeof trainingChangesSchema>;
