import * as z from 'zod';
import { idField, instantField, textField } from './fields';
import { TEXT_LIMITS } from './limits';
import { mediaSchema } from './media';
import { personSchema } from './people';

export const REPORT_REASONS = ['spam', 'harassment', 'nudity', 'violence', 'self-harm', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const newReport = z.object({
  targetType: z.enum(['user', 'post', 'comment']),
  targetId: idField,
  reason: z.enum(REPORT_REASONS),
  details: textField(TEXT_LIMITS.reportDetails).nullish(),
});
export type NewReport = z.infer<typeof newReport>;

export const reportSchema = newReport.extend({
  id: idField,
  reporterId: idField,
  details: z.string().nullable(),
  status: z.enum(['open', 'dismissed', 'actioned']),
  resolvedBy: idField.nullable(),
  createdAt: instantField,
});
export type Report = z.infer<typeof reportSchema>;

/** The reported thing as it was at the time of the report, whatever was edited or deleted since. */
const reportedContentSchema = z.object({
  author: personSchema,
  /** A post's caption, a comment's text or an athlete's sport. */
  text: z.string(),
  /** A post's media or an athlete's avatar. While the report is open, these addresses need no token. */
  media: mediaSchema.nullable(),
});

/** A report as moderators see it. */
export const queuedReportSchema = reportSchema.extend({
  reporter: personSchema,
  content: reportedContentSchema,
  /** The state of the reported thing now. */
  targetStatus: z.enum(['active', 'suspended', 'published', 'visible', 'hidden', 'deleted']),
  /** Open reports of the same thing, this one included. One decision closes them all. */
  openReports: z.int(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

/** `hide` applies to posts and comments. `suspend` suspends the author and hides the content too. */
export const reportResolution = z.object({ action: z.enum(['dismiss', 'hide', 'suspend']) });
export type ModerationAction = z.infer<typeof reportResolution>['action'];
