import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, mediaSchema } from '@athlete/core/api/media';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { athleteOf, checkAccess } from '../http/access';
import { invalid, tooLarge, type ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { processUpload } from './processing';
import { saveUpload } from './uploads';

const overSize = (): ApiError => tooLarge(`A file can be ${MAX_VIDEO_BYTES / 2 ** 20} MB at most.`);
const misshapen = (): ApiError =>
  invalid('file', 'Send one multipart file named file, and at most one named poster.');

/** Streams the files into `folder`, and gives their paths. */
async function receiveFiles(
  request: FastifyRequest,
  folder: string,
): Promise<{ file: string; poster?: string }> {
  const paths: { file?: string; poster?: string } = {};
  try {
    for await (const { fieldname, file } of request.files()) {
      if ((fieldname !== 'file' && fieldname !== 'poster') || paths[fieldname]) throw misshapen();
      file.once('limit', () => file.destroy(overSize()));
      await pipeline(file, createWriteStream((paths[fieldname] = path.join(folder, fieldname))));
    }
  } catch (error) {
    // The parser's own errors, for a body that is cut short or is not multipart, carry no status.
    throw error instanceof Error && ('status' in error || 'syscall' in error) ? error : misshapen();
  }
  if (!paths.file) throw misshapen();
  return { file: paths.file, poster: paths.poster };
}

export const uploadRoutes: Routes = async (app, services) => {
  await app.register(multipart, {
    limits: { fileSize: MAX_VIDEO_BYTES, files: 2, fields: 10, fieldSize: 1_000 },
  });

  app.post(
    '/media',
    {
      config: { access: 'athlete', rateLimit: { max: 60, timeWindow: '1 hour' } },
      schema: {
        description: 'Multipart: `file`, and for a video an optional `poster`.',
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      const athlete = athleteOf(request);
      // An avatar is uploaded during Profile setup, before there is a handle.
      if (athlete.handle) checkAccess(athlete, 'participant');
      if (Number(request.headers['content-length']) > MAX_VIDEO_BYTES + MAX_PHOTO_BYTES) throw overSize();
      const folder = await mkdtemp(path.join(services.scratchDir, 'upload-'));
      try {
        const { file, poster } = await receiveFiles(request, folder);
        const upload = await saveUpload(
          services,
          athlete.id,
          await processUpload(services.workers, file, poster),
        );
        reply.code(201);
        return upload;
      } finally {
        await rm(folder, { recursive: true, force: true });
      }
    },
  );
};
