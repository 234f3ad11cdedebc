import type { Routes } from '../http/routes';

export const postsRoutes: Routes = () => {};
