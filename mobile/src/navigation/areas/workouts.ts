import type { WorkoutRoutes } from '@/routes/workouts';
import type { ScreenTable } from '../screenTable';

export const workoutScreens: ScreenTable<WorkoutRoutes> = {};
