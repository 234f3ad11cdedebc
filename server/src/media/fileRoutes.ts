import { textField } from '@athlete/core/api/fields';
import type { FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import * as z from 'zod';
import type { Viewer } from '../accounts/sessions';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { ApiError, notFound, unavailable } from '../http/errors';
import type { Routes } from '../http/routes';
import { noBlockBetween, viewerIdOf } from '../people/visibility';
import { keysOf, uploadIdOf } from './addresses';
import type { ByteRange } from './store';
import { isShowable } from './uploads';

const CONTENT_TYPES = { jpg: 'image/jpeg', mp4: 'video/mp4', webm: 'video/webm' };

const selectUpload = prepared((db, values: { id: string; viewerId: string; pass: string }) =>
  db
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.ownerId')
    .select((eb) => [
      'media.format',
      eb
        .or([
          // Not canSeeUser, because an avatar is shown during Profile setup, before there is a handle.
          eb.and([
            isShowable,
            eb('users.status', '!=', 'deleted'),
            noBlockBetween(values.viewerId, eb.ref('users.id')),
          ]),
          eb.exists(
            eb
              .selectFrom('reports')
              .select('reports.id')
              .whereRef('reports.mediaId', '=', 'media.id')
              .where('reports.mediaPass', '=', values.pass)
              .where('reports.status', '=', 'open'),
          ),
        ])
        .as('isVisible'),
    ])
    .where('media.id', '=', values.id),
);

/** The content type of a file that this caller may have. */
async function admit(db: Db, viewer: Viewer | null, key: string, pass: string): Promise<string> {
  const id = uploadIdOf(`/media/${key}`) ?? '';
  const [upload] = await selectUpload(db, { id, viewerId: viewerIdOf({ viewer }), pass });
  const moderates = viewer?.role === 'moderator' && viewer.status === 'active';
  if (!upload || !keysOf(id, upload.format).includes(key) || !(upload.isVisible || moderates))
    throw notFound('file');
  return CONTENT_TYPES[key.endsWith('.jpg') ? 'jpg' : upload.format];
}

/** The one range to send, if any. A header that is malformed or asks for several gets the whole file. */
function wantedRange({ headers }: FastifyRequest, size: number): ByteRange | 'unsatisfiable' | undefined {
  if (!headers.range?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

function storeIsDown(error: unknown): never {
  throw unavailable('The server cannot reach its files. Try again in a moment.', error);
}

export const fileRoutes: Routes = (app, { db, media }) => {
  app.get(
    '/media/:key',
    {
      // A screen of the feed or a profile asks for dozens at once.
      config: { access: 'guest', rateLimit: { max: 3_000, timeWindow: '1 minute' } },
      schema: {
        params: z.object({ key: z.string() }),
        querystring: z.object({ pass: textField(100).default('') }),
      },
    },
    async (request, reply) => {
      const { key } = request.params;
      const contentType = await admit(db, request.viewer, key, request.query.pass);
      // A file never changes, but it may be hidden, so no shared cache may keep it.
      reply.headers({
        etag: `"${key}"`,
        'cache-control': 'private, max-age=86400',
        'accept-ranges': 'bytes',
      });
      if (request.headers['if-none-match'] === `"${key}"`) return reply.code(304).send();

      const size = await media.size(key).catch(storeIsDown);
      if (size === null) throw notFound('file');
      const range = wantedRange(request, size);
      if (range === 'unsatisfiable') {
        reply.header('content-range', `bytes */${size}`);
        throw new ApiError(416, 'invalid_range', 'That range lies outside the file.');
      }
      const content = await media.read(key, range).catch(storeIsDown);
      if (!content) throw notFound('file');
      if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
      return reply
        .type(contentType)
        .headers({
          'content-length': range ? range.end - range.start + 1 : size,
          // Link previews show the picture on other sites.
          'cross-origin-resource-policy': 'cross-origin',
        })
        .send(content);
    },
  );
};
