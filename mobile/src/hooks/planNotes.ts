import type { NewPlanNote, PlanNote } from '@athlete/core/api/coach';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { planNotesApi } from '@/api/planNotes';
import { useAccountStore } from '@/stores/account';
import { keepNotes, readKeptNotes } from '@/stores/keptPlanNotes';
import { showFailure } from '@/stores/toast';
import { queryClient } from './queryClient';

const keptKey = (accountId: string): string[] => ['planNotes', 'kept', accountId];
const refreshKey = (accountId: string): string[] => ['planNotes', 'refresh', accountId];

const useAccountId = (): string => useAccountStore(({ account }) => account?.id ?? '');

async function showAndKeep(accountId: string, notes: PlanNote[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keptKey(accountId) });
  await keepNotes(accountId, notes);
  queryClient.setQueryData(keptKey(accountId), notes);
}

async function changeNotes(accountId: string, change: (notes: PlanNote[]) => PlanNote[]): Promise<void> {
  // A list that was fetched before this change would undo it.
  await queryClient.cancelQueries({ queryKey: refreshKey(accountId) });
  await showAndKeep(accountId, change(await readKeptNotes(accountId)));
  void queryClient.invalidateQueries({ queryKey: refreshKey(accountId) });
}

interface PlanNotes {
  /** Newest first. */
  notes: readonly PlanNote[];
  /** True while the device has none and the server may yet have some. */
  isLoading: boolean;
  error: Error | null;
  refresh: () => unknown;
}

const NO_NOTES: readonly PlanNote[] = [];

/** Reads the device's copy, which the server's list replaces whenever it arrives. */
export function usePlanNotes(): PlanNotes {
  const accountId = useAccountId();
  const enabled = accountId !== '';
  const kept = useQuery({
    queryKey: keptKey(accountId),
    queryFn: () => readKeptNotes(accountId),
    staleTime: Infinity,
    enabled,
  });
  const refresh = useQuery({
    queryKey: refreshKey(accountId),
    queryFn: async ({ signal }) => {
      await showAndKeep(accountId, await planNotesApi.listAll(signal));
      return null;
    },
    staleTime: 5 * 60_000,
    enabled: enabled && !kept.isPending,
  });
  const notes = kept.data ?? NO_NOTES;
  return {
    notes,
    isLoading: notes.length === 0 && refresh.isPending,
    error: refresh.error,
    refresh: refresh.refetch,
  };
}

export function usePlanNoteSaving(): UseMutationResult<void, Error, NewPlanNote> {
  const accountId = useAccountId();
  return useMutation({
    mutationFn: async (note: NewPlanNote) => {
      const saved = await planNotesApi.save(note);
      await changeNotes(accountId, (notes) => [saved, ...notes.filter(({ id }) => id !== saved.id)]);
    },
    onError: (error) => showFailure(error),
  });
}

export function usePlanNoteDeletion(): UseMutationResult<void, Error, string> {
  const accountId = useAccountId();
  return useMutation({
    mutationFn: async (noteId: string) => {
      await planNotesApi.delete(noteId);
      await changeNotes(accountId, (notes) => notes.filter(({ id }) => id !== noteId));
    },
    onError: (error) => showFailure(error),
  });
}
