import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const DAY_MS = 86_400_000;

/** Removes the files in flight that a killed process left behind. */
export async function clearStaleScratch(scratchDir: string): Promise<void> {
  for (const name of await readdir(scratchDir)) {
    const entry = path.join(scratchDir, name);
    // Another process may have just finished with it.
    const stats = await stat(entry).catch(() => null);
    if (stats && stats.mtimeMs < Date.now() - DAY_MS) await rm(entry, { recursive: true, force: true });
  }
}
