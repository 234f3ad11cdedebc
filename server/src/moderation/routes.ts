import { cursorQuery, pageOf } from '@athlete/core/api/envelope';
import { idParams } from '@athlete/core/api/fields';
import { newReport, queuedReportSchema, reportResolution, reportSchema } from '@athlete/core/api/moderation';
import { athleteOf, checkAccess } from '../http/access';
import type { Routes } from '../http/routes';
import { listOpenReports, readReport, resolveReport } from './queue';
import { fileReport } from './reports';

export const moderationRoutes: Routes = (app, services) => {
  const { db } = services;

  app.post(
    '/reports',
    {
      config: { access: 'athlete', rateLimit: { max: 60, timeWindow: '1 hour' } },
      schema: { body: newReport, response: { 201: reportSchema } },
    },
    async (request, reply) => {
      const reporter = athleteOf(request);
      // A suspended athlete may report; one without a profile may not.
      if (!reporter.handle) checkAccess(reporter, 'participant');
      return reply.code(201).send(await fileReport(services, reporter.id, request.body));
    },
  );

  app.get(
    '/moderation/reports',
    {
      config: { access: 'moderator' },
      schema: { querystring: cursorQuery, response: { 200: pageOf(queuedReportSchema) } },
    },
    (request) => listOpenReports(db, request.query.cursor),
  );

  app.get(
    '/moderation/reports/:id',
    { config: { access: 'moderator' }, schema: { params: idParams, response: { 200: queuedReportSchema } } },
    (request) => readReport(db, request.params.id),
  );

  app.post(
    '/moderation/reports/:id/resolve',
    {
      config: { access: 'moderator' },
      schema: { params: idParams, body: reportResolution, response: { 200: queuedReportSchema } },
    },
    (request) => resolveReport(db, athleteOf(request).id, request.params.id, request.body.action),
  );
};
