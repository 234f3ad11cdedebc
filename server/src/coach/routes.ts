import type { Routes } from '../http/routes';

export const coachRoutes: Routes = () => {};
