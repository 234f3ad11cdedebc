import * as z from 'zod';
import { timeZoneField, weightUnitField } from './accounts';
import { idField, instantField, localDateField } from './fields';

/** The form fields that come before `file`. */
export const importOptions = z.object({
  /** For files that state none. */
  weightUnit: weightUnitField.optional(),
  /** For times that state none. The account's by default. */
  timeZone: timeZoneField.optional(),
  dryRun: z.stringbool().optional(),
});

export type ImportOptions = z.infer<typeof importOptions>;

const skippedItemSchema = z.object({ name: z.string(), reason: z.string() });
export type SkippedItem = z.infer<typeof skippedItemSchema>;

const importCounts = z.object({ workouts: z.int(), sets: z.int(), runs: z.int() });
export type ImportCounts = z.infer<typeof importCounts>;

/** What an import added or, for a dry run, would add. */
export const importReportSchema = importCounts.extend({
  id: idField,
  duplicates: z.int(),
  /** The first thousand of `skippedCount`. */
  skipped: z.array(skippedItemSchema),
  skippedCount: z.int(),
  firstDate: localDateField.nullable(),
  lastDate: localDateField.nullable(),
  /** Only a dry run gets this far without the unit. */
  needsWeightUnit: z.boolean(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importRecordSchema = importCounts.extend({
  id: idField,
  fileName: z.string(),
  createdAt: instantField,
  status: z.enum(['running', 'done']),
  /** From 0 to 1. */
  progress: z.number(),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;
