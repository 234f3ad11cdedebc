import type { CoachRoutes } from '@/routes/coach';
import type { ScreenTable } from '../screenTable';

export const coachScreens: ScreenTable<CoachRoutes> = {};
