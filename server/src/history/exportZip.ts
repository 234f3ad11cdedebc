import { Readable } from 'node:stream';
import type { Fix, RunSummary } from '@athlete/core/api/runs';
import type { Workout } from '@athlete/core/api/workouts';
import { ZipFile } from 'yazl';
import { toInstant } from '../db/instants';
import type { Services } from '../services';
import { unpackRoute } from '../training/routeCodec';
import { findPackedRoute } from '../training/rows';
import { runGpx, setsCsv } from './exportFiles';
import { EXPORT_FORMAT, RECORDS_FILE, routeFile } from './exportFormat';

type Content = Iterable<string> | Readable;

/** Streams the zip. Each file is made only when its turn comes, so memory stays flat. */
export async function exportZip(services: Services, userId: string): Promise<Readable> {
  const { db, media, now } = services;
  const { records, mediaKeys } = await services.exportAccount(userId);
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));

  function add(name: string, make: () => Content | Promise<Content>, compressionLevel = 3): void {
    zip.addReadStreamLazy(name, { mtime: new Date(now()), compressionLevel }, (deliver) => {
      Promise.resolve(make()).then(
        (content) => {
          const stream =
            content instanceof Readable ? content : Readable.from(content, { objectMode: false });
          const stop = (): void => void stream.destroy();
          if (output.destroyed) return stop();
          // yazl passes on neither a source's failure nor the end of a download that was given up.
          output.once('close', stop);
          stream.on('error', (error) => output.destroy(error)).once('close', () => output.off('close', stop));
          deliver(null, stream);
        },
        (error: Error) => output.destroy(error),
      );
    });
  }

  async function routeOf({ id }: RunSummary): Promise<Fix[]> {
    const packed = await findPackedRoute(db, { userId, id });
    return packed ? unpackRoute(packed) : [];
  }

  add(RECORDS_FILE, () => [JSON.stringify({ ...EXPORT_FORMAT, exportedAt: toInstant(now()), ...records })]);
  add('sets.csv', () => setsCsv(records.workouts as Workout[]));
  for (const run of records.runs as RunSummary[]) {
    add(`runs/${run.date}-${run.id}.gpx`, async () => runGpx(run, await routeOf(run)));
    if (run.hasRoute) add(routeFile(run.id), async () => [JSON.stringify(await routeOf(run))]);
  }
  for (const key of new Set(mediaKeys)) add(`media/${key}`, async () => (await media.read(key)) ?? [], 0);
  zip.end();
  return output;
}
