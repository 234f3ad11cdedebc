import type { AppConfig } from '@athlete/core/api/appConfig';
import { bodyOf, http } from './client';

export function readServerInfo(): Promise<AppConfig> {
  return bodyOf(http.get('/app/config.json'));
}
