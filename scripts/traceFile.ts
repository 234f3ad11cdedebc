import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { fixSchema } from '@athlete/core/api/runs';

const traceSchema = z.object({
  fixes: z.tuple([fixSchema], fixSchema),
  trueDistanceM: z.number().optional(),
  scored: z.boolean().optional(),
});
type Trace = z.infer<typeof traceSchema>;

/** Reads a trace: JSON with `fixes: [{lat, lng, t, acc}]`, where `t` is in milliseconds from any origin. */
export function readTrace(path: string): Trace {
  const parsed = traceSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!parsed.success) throw new Error(`${path} is not a trace.\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
