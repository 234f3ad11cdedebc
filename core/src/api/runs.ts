import * as z from 'zod';
import { idField, instantField, localDateField, textField } from './fields';
import { TEXT_LIMITS } from './limits';
import { EFFORT_DISTANCES_M, MAX_ROUTE_FIXES, MAX_RUN, type EffortName } from './runConstants';

export { EFFORT_DISTANCES_M, MAX_ROUTE_FIXES, type EffortName };

export const fixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Epoch milliseconds. */
  t: z.number(),
  /** Metres, or null where the device gave none. */
  acc: z.number().nullable().default(null),
});
export type Fix = z.infer<typeof fixSchema>;

export const MAX_PAUSES = 10_000;

export const pauseSchema = z.object({ from: z.number(), to: z.number() });
export type Pause = z.infer<typeof pauseSchema>;

/** The fastest stretch of a standard distance inside one run. */
export const bestEffortSchema = z.object({
  name: z.enum(Object.keys(EFFORT_DISTANCES_M) as EffortName[]),
  seconds: z.number(),
});
export type BestEffort = z.infer<typeof bestEffortSchema>;

/** What the athlete records or enters. Totals that are left out are measured from the route. */
export const runContentSchema = z.object({
  date: localDateField,
  startedAt: instantField,
  endedAt: instantField,
  source: z.enum(['gps', 'manual', 'import']),
  title: textField(TEXT_LIMITS.title).optional(),
  notes: textField(TEXT_LIMITS.notes).optional(),
  route: z.array(fixSchema).max(MAX_ROUTE_FIXES).optional(),
  pauses: z.array(pauseSchema).max(MAX_PAUSES).optional(),
  distanceM: z.number().min(0).max(MAX_RUN.distanceM).optional(),
  movingSec: z.int().min(0).max(MAX_RUN.movingSec).optional(),
});
export type RunContent = z.infer<typeof runContentSchema>;

/** A saved run as lists give it: everything but the route. */
export const runSummarySchema = runContentSchema.omit({ route: true }).extend({
  id: idField,
  rev: z.int(),
  status: z.literal('saved'),
  distanceM: z.number(),
  movingSec: z.int(),
  avgPaceSecPerKm: z.number().nullable(),
  bestEfforts: z.array(bestEffortSchema),
  hasRoute: z.boolean(),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

export const runSchema = runSummarySchema.extend({ route: z.array(fixSchema) });
export type Run = z.infer<typeof runSchema>;
