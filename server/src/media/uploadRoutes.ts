import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, mediaSchema } from '@athlete/core/api/media';
import { athleteOf, checkAccess } from '../http/access';
import { acceptForms } from '../http/forms';
import type { Routes } from '../http/routes';
import { processUpload } from './processing';
import { saveUpload } from './uploads';

export const uploadRoutes: Routes = async (app, services) => {
  const withForm = await acceptForms(app, services.scratchDir, {
    maxFileBytes: MAX_VIDEO_BYTES,
    whenTooLarge: `A file can be ${MAX_VIDEO_BYTES / 2 ** 20} MB at most.`,
    extra: { field: 'poster', maxBytes: MAX_PHOTO_BYTES },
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
      const upload = await withForm(request, async ({ file, extra: poster }) =>
        saveUpload(services, athlete.id, await processUpload(services.workers, file.path, poster?.path)),
      );
      return reply.code(201).send(upload);
    },
  );
};
