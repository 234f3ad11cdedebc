import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm, writeFile, copyFile } from 'node:fs/promises';
import path from 'node:path';
import { hasAccounts, loadDatabase, refuseIfInUse, snapshotDatabase } from '../db/copy';
import { sqliteFile } from '../db/open';
import { mediaFolder, openDiskStore } from '../media/diskStore';
import type { MediaStore } from '../media/store';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';

/** Told the running count of each thing copied: a table's rows, or `media` files. */
export type Progress = (what: string, count: number) => void;

async function withScratch(scratchDir: string, work: (folder: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(path.join(scratchDir, 'copy-'));
  await work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** Copies the files that `to` lacks. A key's content never changes. */
function copyMedia(from: MediaStore, to: MediaStore, scratchDir: string, progress: Progress): Promise<void> {
  return withScratch(scratchDir, async (folder) => {
    const file = { path: path.join(folder, 'file') };
    let count = 0;
    for await (const key of from.keys()) {
      // The server may have removed it since it was listed.
      const content = (await to.size(key)) === null ? await from.read(key) : null;
      if (content) {
        await writeFile(file.path, content);
        await to.put(key, file);
      }
      progress('media', ++count);
    }
  });
}

/** A backup is a data folder, whichever database and media store it came from. It appears only when whole. */
export async function backUp(
  { db, media, scratchDir, log }: Services,
  folder: string,
  progress: Progress,
): Promise<void> {
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  if (!(await hasAccounts(db))) {
    throw new OperatorError('This database has no accounts. Check DATA_DIR and DATABASE_URL.');
  }
  await mkdir(path.dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    const files = await openDiskStore(mediaFolder(partial));
    // Files are copied on both sides of the snapshot: before, for posts that are deleted just after it,
    // and after, for posts that were made just before it.
    await copyMedia(media, files, scratchDir, progress);
    await snapshotDatabase(db, partial, log, progress);
    await copyMedia(media, files, scratchDir, progress);
    const snapshot = await open(sqliteFile(partial), 'r+');
    await snapshot.sync().finally(() => snapshot.close());
    await rename(partial, folder);
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

/** Fills an empty server from a backup of this or any earlier version, which is left as it is. */
export async function restore(
  { db, media, scratchDir, log }: Services,
  folder: string,
  progress: Progress,
): Promise<void> {
  if (!existsSync(sqliteFile(folder)))
    throw new OperatorError(`${folder} is not a backup: it has no athlete.sqlite.`);
  if (existsSync(`${sqliteFile(folder)}-wal`)) {
    throw new OperatorError(
      `${folder} is a server's own data folder. Make a backup of it with "athlete backup".`,
    );
  }
  await refuseIfInUse(db);
  // Files go first: until the rows are committed, the command can simply be run again.
  if (existsSync(mediaFolder(folder)))
    await copyMedia(await openDiskStore(mediaFolder(folder)), media, scratchDir, progress);
  await withScratch(scratchDir, async (copy) => {
    await copyFile(sqliteFile(folder), sqliteFile(copy));
    await loadDatabase(db, copy, log, progress);
  });
}

/** Copies the SQLite database in `DATA_DIR` to `DATABASE_URL`, and its media to S3 if that is set. */
export async function moveToPostgres(
  { db, media, settings, scratchDir, log }: Services,
  progress: Progress,
): Promise<void> {
  const { DATA_DIR, DATABASE_URL, S3_ENDPOINT } = settings;
  if (!DATABASE_URL) throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  if (!existsSync(sqliteFile(DATA_DIR)))
    throw new OperatorError(`There is no athlete.sqlite in ${DATA_DIR}. Check DATA_DIR.`);
  await refuseIfInUse(db);
  if (S3_ENDPOINT) await copyMedia(await openDiskStore(mediaFolder(DATA_DIR)), media, scratchDir, progress);
  await loadDatabase(db, DATA_DIR, log, progress);
}
