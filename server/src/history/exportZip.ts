import { Readable } from 'node:stream';
import type { Fix, RunSummary } from '@athlete/core/api/runs';
import type { Workout } from '@athlete/core/api/workouts';
import { ZipFile } from 'yazl';
import { toInstant } from '../db/instants';
import type { Services } from '../services';
import { fixesOf } from '../training/routeCodec';
import { findPackedRoute } from '../training/rows';
import { routeJson, runGpx, setsCsv } from './exportFiles';
import { EXPORT_FORMAT, RECORDS_FILE, routeFile } from './exportFormat';

type Content = Iterable<string> | Readable;

/** A longer string is kept among V8's large objects, which it is slow to free. */
const CHUNK_CHARACTERS = 60_000;

function* inChunks(pieces: Iterable<string>): Generator<string> {
  let chunk = '';
  for (const piece of pieces) {
    chunk += piece;
    if (chunk.length < CHUNK_CHARACTERS) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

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
            content instanceof Readable ? content : Readable.from(inChunks(content), { objectMode: false });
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

  async function routeOf({ id }: RunSummary): Promise<Iterable<Fix>> {
    const packed = await findPackedRoute(db, { userId, id });
    return packed ? fixesOf(packed) : [];
  }

  add(RECORDS_FILE, () => [JSON.stringify({ ...EXPORT_FORMAT, exportedAt: toInstant(now()), ...records })]);
  add('sets.csv', () => setsCsv(records.workouts as Workout[]));
  for (const run of records.runs as RunSummary[]) {
    add(`runs/${run.date}-${run.id}.gpx`, async () => runGpx(run, await routeOf(run)));
    if (run.hasRoute) add(routeFile(run.id), async () => routeJson(await routeOf(run)));
  }
  for (const key of new Set(mediaKeys)) add(`media/${key}`, async () => (await media.read(key)) ?? [], 0);
  zip.end();
  return output;
}
