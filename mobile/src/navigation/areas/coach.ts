import type { CoachRoutes } from '@/routes/coach';
import type { ScreenTable } from '../screenTable';

export const coachScreens: ScreenTable<CoachRoutes> = {
  PlanNote: {
    path: 'plans/:noteId',
    load: async () => (await import('@/screens/coach/PlanNotePage')).PlanNotePage,
  },
  CoachMemory: {
    path: 'coach/memory',
    load: async () => (await import('@/screens/coach/MemoryPage')).MemoryPage,
  },
};
