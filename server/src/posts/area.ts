import type { Area } from '../area';
import { postsRoutes } from './routes';

export const postsArea: Area = { routes: [postsRoutes] };
