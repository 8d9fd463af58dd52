import { fieldRefusal, refusal } from '@vehicle-cases/domain';
import { violates } from '../db/engine';
import { refuse, Refused } from '../platform/errors';

const DEPOT_REFERENCES = ['vehicles_depot_known', 'members_depot_known', 'invites_depot_known'];

export function notFound(): Refused {
  return new Refused(refusal('not_found'));
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}

/** The database's constraints are the check, so it holds in a race too. */
export function refuseViolation(error: unknown): never {
  if (DEPOT_REFERENCES.some((name) => violates(error, name)))
    refuse(fieldRefusal({ depot_id: 'unknown_id' }));
  if (violates(error, 'vehicles_registration_unique')) {
    refuse(fieldRefusal({ registration: 'duplicate_registration' }, 'duplicate_registration'));
  }
  throw error;
}
