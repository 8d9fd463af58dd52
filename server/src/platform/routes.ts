import { idField } from '@vehicle-cases/domain';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Db, MemberDatabase } from '../db/database';
import type { LastRead } from '../db/transaction';
import type { Clock } from './clock';
import type { ChangeFeed } from './feed';
import { callerOf } from './guard';
import type { Caller } from './sessions';
import type { ServerSettings } from './settings';

/** What every feature is given. */
export interface Services {
  database: MemberDatabase;
  clock: Clock;
  feed: ChangeFeed;
  settings: ServerSettings;
  log: Pick<FastifyBaseLogger, 'error'>;
}

/** A feature's entry: a Fastify plugin whose options are the services, and whatever else it needs. */
export type Routes<Extra = object> = FastifyPluginAsyncZod<Services & Extra>;

/** A path that fails its schema answers 404. */
export const idParams = z.object({ id: idField });

/** A transaction as the member behind a request. */
export function asCaller<T>(
  { database }: Services,
  request: FastifyRequest,
  work: (db: Db, caller: Caller) => Promise<T | LastRead<T>>,
): Promise<T> {
  const caller = callerOf(request);
  return database.asMember(caller, (db) => work(db, caller));
}
