import { createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import { cursorQuery, noContent, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { importOptions, importRecordSchema, importReportSchema } from '@athlete/core/api/history';
import { TEXT_LIMITS } from '@athlete/core/api/limits';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { athleteOf } from '../http/access';
import { invalid, tooLarge } from '../http/errors';
import type { Routes } from '../http/routes';
import { exportZip } from './exportZip';
import { listImports, undoImport } from './imports';
import { describeBytes, IMPORT_LIMITS } from './limits';
import { fitText } from './readers/text';
import { runImport, type Upload } from './runImport';

const QUICK_BYTES = 2_000_000;

const noFile = (): Error => invalid('file', 'Send one multipart file named file.');
const uploadTooLarge = (): Error =>
  tooLarge(
    `An upload can be at most ${describeBytes(IMPORT_LIMITS.uploadBytes)}. Zip it again without its photos.`,
  );

async function receiveUpload(request: FastifyRequest, file: string): Promise<Omit<Upload, 'inLane'>> {
  if (Number(request.headers['content-length']) > IMPORT_LIMITS.uploadBytes) throw uploadTooLarge();
  const fields = new Map<string, unknown>();
  let fileName: string | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields.set(part.fieldname, part.value || undefined);
      else {
        await pipeline(part.file, createWriteStream(file));
        // React Native percent-encodes the name.
        if (part.fieldname === 'file')
          fileName = fitText(unescape(part.filename ?? ''), TEXT_LIMITS.title) ?? 'The file';
      }
    }
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (syscall) throw error;
    throw code === 'FST_REQ_FILE_TOO_LARGE' ? uploadTooLarge() : noFile();
  }
  if (!fileName) throw noFile();
  const { data: options, error } = importOptions.safeParse(Object.fromEntries(fields));
  if (error) throw invalid(String(error.issues[0]?.path[0]), error.issues[0]?.message ?? '');
  return { fileName, file, options };
}

/** Runs its work one at a time. */
function createLane(): Upload['inLane'] {
  let last: Promise<unknown> = Promise.resolve();
  return (read) => {
    const turn = last.then(read);
    last = turn.then(
      () => undefined,
      () => undefined,
    );
    return turn;
  };
}

export const historyRoutes: Routes = async (app, services) => {
  // However many archives arrive, they take neither all the workers nor a single file's turn.
  const [quickLane, slowLane] = [createLane(), createLane()];
  await app.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1_000, fileSize: IMPORT_LIMITS.uploadBytes },
  });

  app.post(
    '/imports',
    {
      config: { access: 'athlete', rateLimit: { max: 200, timeWindow: '1 hour' } },
      schema: { consumes: ['multipart/form-data'], response: { 200: importReportSchema } },
    },
    async (request) => {
      const folder = await mkdtemp(path.join(services.scratchDir, 'import-'));
      try {
        const upload = await receiveUpload(request, path.join(folder, 'upload'));
        const inLane = (await stat(upload.file)).size > QUICK_BYTES ? slowLane : quickLane;
        return await runImport(services, athleteOf(request).id, { ...upload, inLane });
      } finally {
        await rm(folder, { recursive: true, force: true });
      }
    },
  );

  app.get(
    '/imports',
    {
      config: { access: 'athlete' },
      schema: { querystring: cursorQuery, response: { 200: pageOf(importRecordSchema) } },
    },
    (request) => listImports(services.db, athleteOf(request).id, request.query.cursor),
  );

  app.delete(
    '/imports/:id',
    { config: { access: 'athlete' }, schema: { params: idParams, response: noContent } },
    async (request, reply) => {
      await undoImport(services, athleteOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/export',
    { config: { access: 'athlete', rateLimit: { max: 10, timeWindow: '1 hour' } } },
    async (request, reply) => {
      const zip = await exportZip(services, athleteOf(request).id);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="athlete-export.zip"')
        .header('cache-control', 'no-store')
        .send(zip);
    },
  );
};
