import type { Database } from '../db/database';
import type { Routes } from '../platform/routes';
import type { Issuer } from './issuer';

/** Sign-in comes before there is a member to act as, so these routes alone get the whole database. */
export type SignInRoutes = Routes<{ database: Database; issuer: Issuer }>;
