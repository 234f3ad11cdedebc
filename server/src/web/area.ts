import type { Area } from '../area';
import { WEB_APP_DIR } from '../paths';
import { webAppRoutes } from './routes';

export const webArea: Area = { routes: [webAppRoutes(WEB_APP_DIR)] };
