import type { RunRoutes } from '@/routes/runs';
import type { ScreenTable } from '../screenTable';

export const runScreens: ScreenTable<RunRoutes> = {};
