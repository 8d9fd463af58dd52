import type { LiveSessions } from '../platform/sessions';
import type { Routes } from '../platform/routes';

export const liveRoutes: Routes<{ liveSessions: LiveSessions }> = async () => {};
