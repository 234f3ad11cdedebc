import type { HistoryRoutes } from '@/routes/history';
import type { ScreenTable } from '../screenTable';

export const historyScreens: ScreenTable<HistoryRoutes> = {
  Import: { path: 'import', load: async () => (await import('@/screens/history/ImportScreen')).ImportScreen },
};
