import type { Database } from '../db/database';
import type { Routes } from '../platform/routes';

export const authRoutes: Routes<{ database: Database }> = async () => {};
