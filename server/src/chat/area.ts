import type { Area } from '../area';
import { exportChat, purgeChat } from './accountData';
import { chatRoutes } from './routes';
import { socketRoutes } from './socket';

export const chatArea: Area = {
  routes: [chatRoutes, socketRoutes],
  purgeAccount: purgeChat,
  exportAccount: exportChat,
};
