import type { Area } from '../area';
import { moderationRoutes } from './routes';

export const moderationArea: Area = { routes: [moderationRoutes] };
