import { idField } from '@vehicle-cases/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { MemberDoor } from '../db/database';
import type { Clock } from './clock';
import type { ChangeFeed } from './feed';
import type { ServerSettings } from './settings';

/** What every feature is given. */
export interface Services {
  database: MemberDoor;
  clock: Clock;
  feed: ChangeFeed;
  settings: ServerSettings;
}

/** A feature's entry: a Fastify plugin whose options are the services, and whatever else it needs. */
export type Routes<Extra = object> = FastifyPluginAsyncZod<Services & Extra>;

/** A path that fails its schema answers 404. */
export const idParams = z.object({ id: idField });
