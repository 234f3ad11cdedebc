import type { ReportReason } from '@athlete/core/api/moderation';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  nudity: 'Nudity',
  violence: 'Violence',
  'self-harm': 'Self-harm',
  other: 'Other',
};
