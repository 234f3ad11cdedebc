import type { Area } from '../area';
import { linkFileRoutes } from './linkFiles';
import { pageRoutes } from './routes';

export const pagesArea: Area = { routes: [pageRoutes, linkFileRoutes] };
