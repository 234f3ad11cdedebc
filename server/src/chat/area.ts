import type { Area } from '../area';
import { chatRoutes } from './routes';

export const chatArea: Area = { routes: [chatRoutes] };
