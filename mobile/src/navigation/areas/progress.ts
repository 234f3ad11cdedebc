import type { ProgressRoutes } from '@/routes/progress';
import type { ScreenTable } from '../screenTable';

export const progressScreens: ScreenTable<ProgressRoutes> = {
  Records: { path: 'records', load: async () => (await import('@/screens/progress/Records')).Records },
  TrainingCalendar: {
    path: 'calendar',
    load: async () => (await import('@/screens/progress/TrainingCalendar')).TrainingCalendar,
  },
  TrainingWeek: {
    path: 'week/:start',
    load: async () => (await import('@/screens/progress/TrainingWeek')).TrainingWeek,
  },
};
