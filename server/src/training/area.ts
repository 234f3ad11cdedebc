import type { Area } from '../area';
import { progressRoutes } from './progressRoutes';
import { trainingRoutes } from './routes';

export const trainingArea: Area = { routes: [trainingRoutes, progressRoutes] };
