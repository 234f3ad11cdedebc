import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { checkKey, isMediaKey, type MediaStore } from './store';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and needs no such step.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function mediaFolder(dataDir: string): string {
  return path.join(dataDir, 'media');
}

export async function openDiskStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true });
  const fileOf = (key: string): string => path.join(folder, checkKey(key));
  return {
    async put(key, content) {
      const partial = path.join(folder, `.${randomUUID()}`);
      try {
        await writeFile(partial, Buffer.isBuffer(content) ? content : createReadStream(content.path), {
          flush: true,
        });
        await rename(partial, fileOf(key));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncFolder(folder);
    },
    size: async (key) => stat(fileOf(key)).then(({ size }) => size, nullIfMissing),
    read: async (key, range) => open(fileOf(key)).then((file) => file.createReadStream(range), nullIfMissing),
    remove: async (key) => rm(fileOf(key), { force: true }),
    async *keys() {
      for await (const { name } of await opendir(folder)) if (isMediaKey(name)) yield name;
    },
  };
}
