import { useQuery } from '@tanstack/react-query';
import { readServerInfo, type ServerInfo } from '@/api/serverInfo';

/** Undefined until the server has answered. */
export function useServerInfo(): ServerInfo | undefined {
  return useQuery({ queryKey: ['serverInfo'], queryFn: readServerInfo, staleTime: Infinity }).data;
}
