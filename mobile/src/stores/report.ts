import type { NewReport } from '@athlete/core/api/moderation';
import { create } from 'zustand';

export type ReportTarget = Pick<NewReport, 'targetType' | 'targetId'>;

/** What the Report sheet is open for. */
export const useReportStore = create<{ target: ReportTarget | null }>(() => ({ target: null }));

export function setReportTarget(target: ReportTarget | null): void {
  useReportStore.setState({ target });
}
