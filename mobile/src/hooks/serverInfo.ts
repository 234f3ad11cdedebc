import type { AppConfig } from '@athlete/core/api/appConfig';
import { useQuery } from '@tanstack/react-query';
import { readServerInfo } from '@/api/serverInfo';

/** Undefined until the server has answered. */
export function useServerInfo(): AppConfig | undefined {
  return useQuery({ queryKey: ['serverInfo'], queryFn: readServerInfo, staleTime: Infinity }).data;
}
