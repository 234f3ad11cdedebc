import { notifyManager, QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api/client';

// The default waits for a timer, which puts a like a frame behind its tap.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // A timeout has already kept the athlete waiting, so only a quick 5xx is tried again unasked.
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
      // Offline, a request fails and says so; it does not wait unseen for the network.
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    mutations: { networkMode: 'always' },
  },
});
