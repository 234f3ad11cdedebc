import type { ProgressRoutes } from '@/routes/progress';
import type { ScreenTable } from '../screenTable';

export const progressScreens: ScreenTable<ProgressRoutes> = {};
