import type { Actor } from '@vehicle-cases/domain';
import pg from 'pg';
import type { Engine } from './engine';
import { migrate, type UpgradeLog } from './migrate';
import { databaseRole } from './roles';
import { inTransaction, outsideTransaction, type LastRead, type Work } from './transaction';

export type { Db } from './transaction';

// A snapshot holds no lock that a request needs, so it may lie idle while its reader fetches photos.
const BEGIN_SNAPSHOT = `begin isolation level repeatable read read only;
  set local idle_in_transaction_session_timeout = 0`;

/** All that routes get. Never open a transaction inside another: the embedded database has one connection. */
export interface MemberDatabase {
  /** A transaction under row security, as this member. */
  asMember<T>(member: Actor & { org_id: string }, work: Work<T | LastRead<T>>): Promise<T>;
}

export interface Database extends MemberDatabase, Pick<Engine, 'listen' | 'close'> {
  /**
   * A transaction that sees every organisation, for sign-in and commands. `snapshot` reads one moment only,
   * and `patient` lets a statement take as long as it needs. All but a snapshot end if they lie idle for 4 s.
   */
  asOwner<T>(work: Work<T>, options?: { snapshot?: boolean; patient?: boolean }): Promise<T>;
  /** As the owner, with each statement standing alone. */
  withoutTransaction<T>(work: Work<T>): Promise<T>;
}

export async function openDatabase(engine: Engine, log?: UpgradeLog): Promise<Database> {
  const database: Database = {
    async asMember({ id, org_id, role }, work) {
      const begin = `begin;
        set local role ${databaseRole(role)};
        set local vehicle_cases.org_id = ${pg.escapeLiteral(org_id)};
        set local vehicle_cases.member_id = ${pg.escapeLiteral(id)}`;
      return inTransaction(await engine.connect(), begin, databaseRole(role), work);
    },
    async asOwner(work, { snapshot, patient } = {}) {
      const mode = snapshot ? BEGIN_SNAPSHOT : 'begin';
      const begin = patient ? `${mode}; set local statement_timeout = 0` : mode;
      return inTransaction(await engine.connect(patient), begin, 'owner', work);
    },
    withoutTransaction: async (work) => outsideTransaction(await engine.connect(), work),
    listen: engine.listen,
    close: engine.close,
  };
  await migrate(database.asOwner, log).catch(async (error: unknown) => {
    await engine.close();
    throw error;
  });
  return database;
}
