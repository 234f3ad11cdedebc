import { bodyOf, http } from './client';

export interface ServerInfo {
  mapboxToken: string | null;
  /** A trial server, which accepts the code 000000. */
  local: boolean;
}

export function readServerInfo(): Promise<ServerInfo> {
  return bodyOf(http.get('/app/config.json'));
}
