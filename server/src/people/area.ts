import type { Area } from '../area';
import { peopleRoutes } from './routes';

export const peopleArea: Area = { routes: [peopleRoutes] };
