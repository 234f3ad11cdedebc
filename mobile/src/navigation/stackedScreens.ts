import type { ComponentType } from 'react';
import type { StackedRoutes } from '@/routes';
import { coachScreens } from './areas/coach';
import { historyScreens } from './areas/history';
import { progressScreens } from './areas/progress';
import { runScreens } from './areas/runs';
import { socialScreens } from './areas/social';
import { workoutScreens } from './areas/workouts';
import { lazyScreen } from './lazyScreen';
import type { ScreenTable } from './screenTable';

const table: ScreenTable<StackedRoutes> = {
  ...socialScreens,
  ...workoutScreens,
  ...runScreens,
  ...progressScreens,
  ...coachScreens,
  ...historyScreens,
};

// The table pairs each name with its own props; a list of its entries cannot say so.
export const stackedScreens = Object.entries(table).map(([name, { path, access, load }]) => ({
  name: name as keyof StackedRoutes,
  path,
  access,
  component: lazyScreen(load as () => Promise<ComponentType>),
}));
