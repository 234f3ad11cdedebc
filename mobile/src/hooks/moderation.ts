import type { ModerationAction, NewReport, QueuedReport, Report } from '@athlete/core/api/moderation';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { moderationApi } from '@/api/moderation';
import { usePages, type Pages } from './paging';
import { queryClient } from './queryClient';

export function useReportSubmission(): UseMutationResult<Report, Error, NewReport> {
  return useMutation({ mutationFn: moderationApi.report });
}

export function useOpenReports(): Pages<QueuedReport> {
  return usePages(['moderation', 'queue'], moderationApi.queue, { staleTime: 0 });
}

export function useQueuedReport(id: string): UseQueryResult<QueuedReport> {
  return useQuery({
    queryKey: ['moderation', 'report', id],
    queryFn: () => moderationApi.read(id),
    staleTime: 0,
  });
}

export function useReportResolution(id: string): UseMutationResult<unknown, Error, ModerationAction> {
  return useMutation({
    mutationFn: (action: ModerationAction) => moderationApi.resolve(id, action),
    // A decision can hide or restore anything that is cached.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
