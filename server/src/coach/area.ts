import type { Area } from '../area';
import { allMessages } from './exchanges';
import { planNoteRoutes } from './planNoteRoutes';
import { listPlanNotes, MAX_PLAN_NOTES } from './planNotes';
import { coachRoutes } from './routes';
import { readState } from './state';

export const coachArea: Area = {
  routes: [coachRoutes, planNoteRoutes],

  async purgeAccount({ db }, userId) {
    for (const table of ['coachExchanges', 'planNotes', 'coachStates'] as const) {
      await db.deleteFrom(table).where('userId', '=', userId).execute();
    }
  },

  exportAccount: async ({ db, now }, userId) => ({
    records: {
      coachMessages: await allMessages(db, userId),
      coachMemory: (await readState(db, userId, now())).memory,
      planNotes: (await listPlanNotes(db, userId, undefined, MAX_PLAN_NOTES)).items,
    },
  }),
};
