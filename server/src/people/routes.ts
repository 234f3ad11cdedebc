import type { Routes } from '../http/routes';

export const peopleRoutes: Routes = () => {};
