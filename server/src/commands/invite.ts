import { idField, type Organisation, type Role } from '@vehicle-cases/domain';
import { issueInvite } from '../admin/invites';
import type { Db } from '../db/database';
import { systemClock } from '../platform/clock';
import { withDatabase } from './with-database';

export async function invite({ org, role }: { org: string; role: Role }): Promise<void> {
  const { name, code, expires_at } = await withDatabase((database) =>
    database.asOwner(async (db) => {
      const { id, name } = await findOrganisation(db, org);
      return { name, ...(await issueInvite(db, { orgId: id, actorId: null, now: systemClock() }, { role })) };
    }),
  );
  console.log(`This code lets one person join ${name} as ${role}, until ${expires_at}:`);
  console.log(code);
}

/** An operator who needs this command has seldom kept the id, so a miss lists them. */
async function findOrganisation(db: Db, typed: string): Promise<Organisation> {
  const organisations = await db.selectFrom('organisations').selectAll().orderBy('name').execute();
  const found = organisations.find(({ id }) => id === idField.safeParse(typed.trim()).data);
  if (found) return found;
  const known = organisations.map(({ id, name }) => `${id} (${name})`).join(', ');
  throw new Error(
    `--org: no organisation has this id. ${known ? `These exist: ${known}` : 'Make one with create-org.'}`,
  );
}
