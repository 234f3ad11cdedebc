import type { Routes } from '../http/routes';

export const chatRoutes: Routes = () => {};
