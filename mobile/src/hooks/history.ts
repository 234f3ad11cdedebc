import type { ImportRecord, ImportReport } from '@athlete/core/api/history';
import { localDateOf } from '@athlete/core/calendar';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { absoluteUrl } from '@/api/client';
import { historyApi, type ImportRequest } from '@/api/history';
import { saveZip } from '@/device/downloads';
import { useAccountStore } from '@/stores/account';
import { training } from '@/stores/training/store';
import { queryClient } from './queryClient';

const IMPORTS = ['imports'];
const POLL_MS = 1_000;

/** Also after a failure: the server may have finished an import whose reply was lost. */
function refreshHistory(): Promise<void> {
  void training.syncNow();
  return queryClient.invalidateQueries({ queryKey: IMPORTS });
}

/** Past imports, newest first, and the one that is running. */
export function useImports(isSending: boolean): UseQueryResult<ImportRecord[]> {
  return useQuery({
    queryKey: IMPORTS,
    queryFn: async () => (await historyApi.list()).items,
    refetchInterval: ({ state }) =>
      isSending || state.data?.some(({ status }) => status === 'running') ? POLL_MS : false,
  });
}

export function useImport(): UseMutationResult<ImportReport, Error, ImportRequest> & { sentShare: number } {
  const [sentShare, setSentShare] = useState(0);
  const mutation = useMutation({
    mutationFn: (request: ImportRequest) => historyApi.send(request, setSentShare),
    onMutate: () => setSentShare(0),
    onSettled: () => void refreshHistory(),
  });
  return { ...mutation, sentShare };
}

export function useImportUndo(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: historyApi.undo, onSettled: refreshHistory });
}

/** Downloads everything that the athlete stored, once what waits on this phone has had its chance to sync. */
export function useExport(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const headers = { Authorization: `Bearer ${useAccountStore.getState().token}` };
      await training.syncNow();
      await saveZip(absoluteUrl('/export'), headers, `athlete-export-${localDateOf(Date.now())}.zip`).catch(
        (cause: unknown) => {
          throw new Error('The export could not be downloaded. Check your connection and try again.', {
            cause,
          });
        },
      );
    },
  });
}
