import { createOrganisation } from '../admin/new-organisation';
import { systemClock } from '../platform/clock';
import { withDatabase } from './with-database';

export async function createOrg({ name, timeZone }: { name: string; timeZone: string }): Promise<void> {
  const { organisation, invite } = await withDatabase((database) =>
    database.asOwner((db) => createOrganisation(db, { name, time_zone: timeZone }, systemClock())),
  );
  console.log(`Made the organisation ${organisation.name}, with the id ${organisation.id}`);
  console.log(`Its first admin joins with this code, which works once, until ${invite.expires_at}:`);
  console.log(invite.code);
}
