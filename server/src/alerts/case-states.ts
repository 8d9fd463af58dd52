import type { CaseState } from '@vehicle-cases/domain';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { STATE_COLUMNS } from '../db/case-columns';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

export function casesWhere(
  db: Db,
  orgId: string,
  condition: ExpressionOrFactory<Tables, 'cases', SqlBool>,
): Promise<CaseState[]> {
  return db.selectFrom('cases').select(STATE_COLUMNS).where('org_id', '=', orgId).where(condition).execute();
}

export async function casesById(db: Db, orgId: string, ids: string[]): Promise<CaseState[]> {
  return ids.length === 0 ? [] : casesWhere(db, orgId, sql<boolean>`id = any(${ids})`);
}
