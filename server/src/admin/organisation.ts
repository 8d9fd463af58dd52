import { fieldRefusal, type Organisation, type OrganisationChange } from '@vehicle-cases/domain';
import { canonicalTimeZone } from '@vehicle-cases/domain/calendar';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import type { Author } from './administer';
import { logChange } from './log';

export function findOrganisation(db: Db, orgId: string): Promise<Organisation> {
  return db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow();
}

export async function changeOrganisation(
  db: Db,
  author: Author,
  values: OrganisationChange,
): Promise<Organisation> {
  const before = await findOrganisation(db, author.orgId);
  const name = values.name ?? before.name;
  const time_zone = values.time_zone === undefined ? before.time_zone : knownTimeZone(values.time_zone);
  const email_domains = values.email_domains ?? before.email_domains;
  await db
    .updateTable('organisations')
    .set({ name, time_zone, email_domains })
    .where('id', '=', author.orgId)
    .execute();
  const organisation = { ...before, name, time_zone, email_domains };
  await logChange(
    db,
    author,
    { subject: 'organisation', subject_name: name },
    asLogged(before),
    asLogged(organisation),
  );
  return organisation;
}

function asLogged(organisation: Organisation): object {
  return { ...organisation, email_domains: organisation.email_domains.join(', ') || null };
}

export function knownTimeZone(name: string): string {
  return canonicalTimeZone(name) ?? refuse(fieldRefusal({ time_zone: 'bad_time_zone' }));
}
