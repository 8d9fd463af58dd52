import type { Database } from '../db/database';
import type { Services } from '../platform/routes';
import type { ServerSettings } from '../platform/settings';

/** What the worker's part of alerts is given. */
export interface AlertServices extends Pick<Services, 'clock' | 'feed'> {
  database: Database;
  settings: Pick<ServerSettings, 'mail'>;
}
