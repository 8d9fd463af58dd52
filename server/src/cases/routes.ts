import type { Routes } from '../platform/routes';

export const caseRoutes: Routes = async () => {};
