import * as z from 'zod';
import { planChangeSchema, planSchema, sharedLogsSchema } from './coachPlan';
import { idField, instantField, localDateField, requiredTextField } from './fields';
import { TEXT_LIMITS } from './limits';

const sessionDates = z.array(localDateField).max(400);

export const coachRequestSchema = z.object({
  id: idField,
  text: requiredTextField(TEXT_LIMITS.message, 'Write what you would like from the coach.'),
  today: localDateField,
  logs: sharedLogsSchema.optional(),
  /** The saved plan to adjust, in place of the latest one in the thread. */
  planNoteId: idField.optional(),
  /** How the plan that the athlete follows has gone so far. */
  doneDates: sessionDates.optional(),
  missedDates: sessionDates.optional(),
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

export const coachAllowanceSchema = z.object({ remaining: z.int(), resetsAt: instantField });
export type CoachAllowance = z.infer<typeof coachAllowanceSchema>;

const replyContentSchema = z.object({
  kind: z.enum(['answer', 'refusal', 'urgent']),
  text: z.string(),
  source: z.enum(['built-in', 'model']),
  plan: planSchema.optional(),
  /** Present when the plan adjusts an earlier one. */
  changes: z.array(planChangeSchema).optional(),
});
export type ReplyContent = z.infer<typeof replyContentSchema>;

/** `id` is that of the reply's own message in the thread. */
export const coachReplySchema = replyContentSchema.extend({
  id: idField,
  createdAt: instantField,
  ...coachAllowanceSchema.shape,
});
export type CoachReply = z.infer<typeof coachReplySchema>;

/** Only the coach's messages have a kind, a source and perhaps a plan. */
export const coachMessageSchema = replyContentSchema.partial().extend({
  id: idField,
  userId: idField,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  includesLogs: z.boolean(),
  createdAt: instantField,
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;

export const newPlanNoteSchema = z.object({
  id: idField,
  text: requiredTextField(TEXT_LIMITS.notes, 'A plan note needs some text.'),
  plan: planSchema.optional(),
});
export type NewPlanNote = z.infer<typeof newPlanNoteSchema>;

export const planNoteSchema = newPlanNoteSchema.extend({ userId: idField, createdAt: instantField });
export type PlanNote = z.infer<typeof planNoteSchema>;
