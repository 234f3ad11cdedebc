import type { Area } from '../area';
import { historyRoutes } from './routes';

export const historyArea: Area = { routes: [historyRoutes] };
