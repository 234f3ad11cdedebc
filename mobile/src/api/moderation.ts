import type { Page } from '@athlete/core/api/envelope';
import type { ModerationAction, NewReport, QueuedReport, Report } from '@athlete/core/api/moderation';
import { bodyOf, http } from './client';

const reportPath = (id: string): string => `/moderation/reports/${encodeURIComponent(id)}`;

export const moderationApi = {
  report: (report: NewReport): Promise<Report> => bodyOf(http.post('/reports', report)),
  queue: (cursor?: string): Promise<Page<QueuedReport>> =>
    bodyOf(http.get('/moderation/reports', { params: { cursor } })),
  read: (id: string): Promise<QueuedReport> => bodyOf(http.get(reportPath(id))),
  resolve: (id: string, action: ModerationAction): Promise<unknown> =>
    bodyOf(http.post(`${reportPath(id)}/resolve`, { action })),
};
