import type { Routes } from '../http/routes';

export const trainingRoutes: Routes = () => {};
