import type { Area } from '../area';
import { withInstant } from '../db/instants';
import { purgeReports } from './reports';
import { moderationRoutes } from './routes';
import { suspensionCommands } from './suspensions';

export const moderationArea: Area = {
  routes: [moderationRoutes],
  commands: suspensionCommands,
  purgeAccount: ({ db }, userId) => purgeReports(db, userId),
  async exportAccount({ db }, userId) {
    const reports = await db
      .selectFrom('reports')
      .select(['targetType', 'targetId', 'reason', 'details', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return { records: { reports: reports.map(withInstant) } };
  },
};
