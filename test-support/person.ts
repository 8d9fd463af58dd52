import { randomUUID } from 'node:crypto';
import type { Member } from '@vehicle-cases/domain';
import { createSession } from '../server/src/platform/sessions';
import { callWith, type Call } from './call';
import type { TestServer } from './server';

interface SignedIn {
  token: string;
  call: Call;
  /** Takes a new session, for a test that has moved the clock past the life of the old one. */
  signInAgain(): Promise<void>;
}

export type Person = Member & SignedIn;
export type Newcomer = { user_id: string } & SignedIn;

/** A user who has signed in, and belongs to no organisation. */
export async function makeNewcomer(server: TestServer): Promise<Newcomer> {
  const user_id = await makeUser(server, 'Sample Newcomer', 'newcomer@example.com');
  return signIn(server, { user_id }, null);
}

/** A member with a session. With a `user_id`, it is a further membership of that user. */
export async function makePerson(
  server: TestServer,
  values: Pick<Member, 'org_id' | 'role'> & Partial<Member>,
): Promise<Person> {
  const id = randomUUID();
  const { display_name = `Sample ${values.role} ${id.slice(0, 4)}`, email = `${id}@example.com` } = values;
  const user_id = values.user_id ?? (await makeUser(server, display_name, email));
  const member: Member = { id, user_id, display_name, email, depot_id: null, active: true, ...values };
  await server.database.asOwner((db) => db.insertInto('members').values(member).execute());
  return signIn(server, member, member);
}

async function makeUser({ database, clock }: TestServer, name: string, email: string): Promise<string> {
  const id = randomUUID();
  const user = { id, issuer: 'https://issuer.example', subject: id, name, email };
  const created_at = clock.now().toISOString();
  await database.asOwner((db) =>
    db
      .insertInto('users')
      .values({ ...user, created_at })
      .execute(),
  );
  return id;
}

export async function signIn<Who extends { user_id: string }>(
  server: TestServer,
  who: Who,
  member: Member | null,
): Promise<Who & SignedIn> {
  const person = withToken(server, who, member, '');
  await person.signInAgain();
  return person;
}

/** Someone whose session exists already. */
export function withToken<Who extends { user_id: string }>(
  { app, database, clock }: TestServer,
  who: Who,
  member: Member | null,
  token: string,
): Who & SignedIn {
  const person: Who & SignedIn = {
    ...who,
    token,
    call: callWith(app, () => person.token),
    async signInAgain() {
      person.token = await database.asOwner((db) => createSession(db, who.user_id, member, clock.now()));
    },
  };
  return person;
}
