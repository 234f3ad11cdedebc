import { BODY_PARTS, COACH_LEVELS, SESSION_MINUTES, WEEKDAYS } from '@athlete/core/api/coachPlan';
import { EQUIPMENT } from '@athlete/core/exercises/traits';
import * as z from 'zod';

const reading = <Field extends string, Value extends z.ZodType>(
  field: Field,
  value: Value,
): z.ZodObject<{ field: z.ZodLiteral<Field>; value: Value; quote: z.ZodString }> =>
  z.object({ field: z.literal(field), value, quote: z.string().max(120) });

const readingSchema = z.discriminatedUnion('field', [
  reading('daysPerWeek', z.int().min(1).max(7)),
  reading('minutesPerSession', z.int().min(SESSION_MINUTES.min).max(SESSION_MINUTES.max)),
  reading('equipment', z.array(z.enum(EQUIPMENT))),
  reading('freeDays', z.array(z.enum(WEEKDAYS)).max(6)),
  reading('sore', z.array(z.enum(BODY_PARTS))),
  reading('spare', z.array(z.enum(BODY_PARTS))),
  reading('avoid', z.array(z.string().regex(/^[a-z][a-z -]{2,39}$/)).max(10)),
  reading('level', z.enum(COACH_LEVELS)),
  reading('activity', z.enum(['run', 'lift', 'cardio', 'mobility'])),
  reading('effort', z.enum(['easier', 'harder', 'tired'])),
  reading('race', z.object({ km: z.number().min(1).max(42.2), date: z.iso.date().optional() })),
]);
export type Reading = z.infer<typeof readingSchema>;

/** What the model must send back. */
export const answerSchema = z.object({
  kind: z.enum(['plan', 'workout', 'adjust', 'question', 'off_topic']),
  readings: z.array(readingSchema).max(12).default([]),
  reply: z.string().trim().min(1).max(1_200),
});
export type Answer = z.infer<typeof answerSchema>;
