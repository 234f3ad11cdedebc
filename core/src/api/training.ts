import * as z from 'zod';
import { pageOf } from './envelope';
import { idField } from './fields';
import { runContentSchema, runSummarySchema, type RunSummary } from './runs';
import { workoutContentSchema, workoutSchema, type WorkoutContent } from './workouts';

/** A workout or run as the log shows it, whether or not the server has seen it. */
export type WorkoutEntry = WorkoutContent & { id: string };
export type RunEntry = Omit<RunSummary, 'rev' | 'status'>;

export type EntryKind = 'workout' | 'run';

/** The revision that an edit was made on. A new record has none. */
const baseRev = z.int().min(0).nullish();

export const workoutSave = workoutContentSchema.extend({ baseRev });
export type WorkoutSave = z.infer<typeof workoutSave>;

export const runSave = runContentSchema.extend({ baseRev });
export type RunSave = z.infer<typeof runSave>;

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
