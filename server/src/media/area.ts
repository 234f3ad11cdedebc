import type { Area } from '../area';
import { mediaRoutes } from './routes';

export const mediaArea: Area = { routes: [mediaRoutes] };
