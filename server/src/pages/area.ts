import type { Area } from '../area';
import { pagesRoutes } from './routes';

export const pagesArea: Area = { routes: [pagesRoutes] };
