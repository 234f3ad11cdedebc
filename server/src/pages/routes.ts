import type { Routes } from '../http/routes';

export const pagesRoutes: Routes = () => {};
