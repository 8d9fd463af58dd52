import type { Routes } from '../platform/routes';

export const adminRoutes: Routes = async () => {};
