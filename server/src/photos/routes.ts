import type { PhotoStore } from './store';
import type { Routes } from '../platform/routes';

export const photoRoutes: Routes<{ photoStore: PhotoStore }> = async () => {};
