import { emailField, idField, type Organisation, type Role } from '@vehicle-cases/domain';
import { issueInvite } from '../admin/invites';
import type { Db } from '../db/database';
import { systemClock } from '../platform/clock';
import { withDatabase } from './with-database';

export async function invite(options: { org: string; role: Role; email?: string }): Promise<void> {
  const { org, role } = options;
  const { data: email, error } = emailField.optional().safeParse(options.email);
  if (error) throw new Error('--email: give one address, such as name@example.com');
  const { name, email_domains, code, expires_at } = await withDatabase((database) =>
    database.asOwner(async (db) => {
      const { id, name, email_domains } = await findOrganisation(db, org);
      return {
        name,
        email_domains,
        ...(await issueInvite(db, { orgId: id, actorId: null, now: systemClock() }, { role, email })),
      };
    }),
  );
  const who =
    email ?? (email_domains.length > 0 ? `one person at ${email_domains.join(' or ')}` : 'one person');
  console.log(`This code lets ${who} join ${name} as ${role}, until ${expires_at}:`);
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
