import { stat } from 'node:fs/promises';
import { cursorQuery, noContent, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { importOptions, importRecordSchema, importReportSchema } from '@athlete/core/api/history';
import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { athleteOf } from '../http/access';
import { invalid } from '../http/errors';
import { acceptForms } from '../http/forms';
import type { Routes } from '../http/routes';
import { createQueues } from '../queues';
import { exportZip } from './exportZip';
import { listImports, undoImport } from './imports';
import { describeBytes, IMPORT_LIMITS } from './limits';
import { fitText } from './readers/text';
import { runImport } from './runImport';

const QUICK_BYTES = 2_000_000;

export const historyRoutes: Routes = async (app, services) => {
  // However many archives arrive, they take neither all the workers nor a single file's turn.
  const inTurn = createQueues();
  const withForm = await acceptForms(app, services.scratchDir, {
    maxFileBytes: IMPORT_LIMITS.uploadBytes,
    whenTooLarge: `An upload can be at most ${describeBytes(IMPORT_LIMITS.uploadBytes)}. Zip it again without its photos.`,
  });

  app.post(
    '/imports',
    {
      config: { access: 'athlete', rateLimit: { max: 200, timeWindow: '1 hour' } },
      schema: { consumes: ['multipart/form-data'], response: { 200: importReportSchema } },
    },
    (request) =>
      withForm(request, async ({ file, fields }) => {
        const { data: options, error } = importOptions.safeParse(fields);
        if (error) throw invalid(String(error.issues[0]?.path[0]), error.issues[0]?.message ?? '');
        const lane = (await stat(file.path)).size > QUICK_BYTES ? 'slow' : 'quick';
        return runImport(services, athleteOf(request).id, {
          fileName: fitText(file.name, TEXT_LIMITS.title) ?? 'The file',
          file: file.path,
          options,
          inLane: (read) => inTurn(lane, read),
        });
      }),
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
