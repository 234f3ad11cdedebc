import { sql } from 'kysely';
import * as z from 'zod';
import type { Routes } from '../http/routes';

export const healthRoutes: Routes = (app, { db }) => {
  app.get(
    '/health',
    {
      config: { access: 'guest', token: 'ignored', rateLimit: false },
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
};
