import type { HistoryRoutes } from '@/routes/history';
import type { ScreenTable } from '../screenTable';

export const historyScreens: ScreenTable<HistoryRoutes> = {};
