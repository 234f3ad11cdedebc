import type { Routes } from '../http/routes';

export const historyRoutes: Routes = () => {};
