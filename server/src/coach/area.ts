import type { Area } from '../area';
import { coachRoutes } from './routes';

export const coachArea: Area = { routes: [coachRoutes] };
