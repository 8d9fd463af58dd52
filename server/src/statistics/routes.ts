import type { Routes } from '../platform/routes';

export const statisticsRoutes: Routes = async () => {};
