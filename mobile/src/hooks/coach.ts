import type { CoachAllowance, CoachMessage, CoachReply, CoachRequest } from '@athlete/core/api/coach';
import type { CoachMemory } from '@athlete/core/api/coachPlan';
import type { Page } from '@athlete/core/api/envelope';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiError } from '@/api/client';
import { coachApi } from '@/api/coach';
import { useAccountStore } from '@/stores/account';
import { showFailure } from '@/stores/toast';
import { useAccount } from './account';
import { queryClient } from './queryClient';

const THREAD = ['coach', 'thread'];
const ALLOWANCE = ['coach', 'allowance'];
const MEMORY = ['coach', 'memory'];

type Thread = InfiniteData<Page<CoachMessage>>;

export interface Exchange {
  request: CoachMessage;
  reply: CoachMessage;
}

/** The server lists each reply just before its request, newest first. */
function toExchanges({ pages }: Thread): Exchange[] {
  const messages = pages.flatMap(({ items }) => items).reverse();
  return messages.flatMap((request, index) => {
    const reply = messages[index + 1];
    return request.role === 'user' && reply ? [{ request, reply }] : [];
  });
}

/** Oldest first. The next page is the earlier one. */
export function useCoachThread(): UseInfiniteQueryResult<Exchange[]> {
  return useInfiniteQuery({
    queryKey: THREAD,
    queryFn: ({ pageParam }) => coachApi.messages(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: toExchanges,
  });
}

export function useCoachAllowance(): CoachAllowance | undefined {
  return useQuery({
    queryKey: ALLOWANCE,
    queryFn: coachApi.allowance,
    // An athlete who waits on this screen gets the new day's requests within a minute.
    refetchInterval: ({ state }) => state.data?.remaining === 0 && 60_000,
  }).data;
}

async function addToThread(
  userId: string,
  request: CoachRequest,
  { remaining, resetsAt, ...reply }: CoachReply,
): Promise<void> {
  queryClient.setQueryData(ALLOWANCE, { remaining, resetsAt });
  void queryClient.invalidateQueries({ queryKey: MEMORY });
  await queryClient.cancelQueries({ queryKey: THREAD });

  const thread = queryClient.getQueryData<Thread>(THREAD);
  const [newest, ...earlier] = thread?.pages ?? [];
  if (!newest) return queryClient.invalidateQueries({ queryKey: THREAD });
  if (newest.items.some(({ id }) => id === reply.id)) return;
  const shared = { userId, includesLogs: request.logs !== undefined, createdAt: reply.createdAt };
  const added: CoachMessage[] = [
    { ...shared, ...reply, role: 'coach' },
    { ...shared, id: request.id, text: request.text, role: 'user' },
  ];
  queryClient.setQueryData(THREAD, {
    ...thread,
    pages: [{ ...newest, items: [...added, ...newest.items] }, ...earlier],
  });
}

export function isOverDailyLimit(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'coach_limit';
}

export function useCoachRequest(): UseMutationResult<void, Error, CoachRequest> {
  const askerId = useAccount()?.id;
  return useMutation({
    mutationFn: async (request: CoachRequest) => {
      const reply = await coachApi.ask(request);
      // A slow reply must not land in the thread of whoever has signed in since.
      if (askerId && askerId === useAccountStore.getState().account?.id)
        await addToThread(askerId, request, reply);
    },
    onError: (error) => {
      if (isOverDailyLimit(error)) void queryClient.invalidateQueries({ queryKey: ALLOWANCE });
    },
  });
}

export function useThreadClearing(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: coachApi.clearMessages,
    onSuccess: () => queryClient.resetQueries({ queryKey: THREAD }),
    onError: (error) => showFailure(error),
  });
}

export function useCoachMemory(): UseQueryResult<CoachMemory> {
  return useQuery({ queryKey: MEMORY, queryFn: coachApi.memory, staleTime: 0 });
}

export function useMemoryReplacement(): UseMutationResult<CoachMemory, Error, CoachMemory> {
  return useMutation({
    mutationFn: coachApi.replaceMemory,
    onSuccess: (memory) => void queryClient.setQueryData(MEMORY, memory),
  });
}
