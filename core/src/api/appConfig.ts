import * as z from 'zod';

/** What the app learns about the server that it talks to. */
export const appConfigSchema = z.object({
  mapboxToken: z.string().nullable(),
  /** Whether the code 000000 signs anyone in. */
  local: z.boolean(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
