import type { ComponentType } from 'react';
import type { StackedRoutes } from '@/routes';
import { lazyScreen } from './lazyScreen';
import { SCREEN_TABLE } from './screenTable';

// The table pairs each name with its own props; a list of its entries cannot say so.
export const stackedScreens = Object.entries(SCREEN_TABLE).map(([name, { path, access, load }]) => ({
  name: name as keyof StackedRoutes,
  path,
  access,
  component: lazyScreen(load as () => Promise<ComponentType>),
}));
