import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Member } from '@vehicle-cases/domain';
import { folderStore } from '../../server/src/photos/folder-store';
import { TestClock } from '../clock';
import { withToken, type Person } from '../person';
import { startServer, type TestServer } from '../server';
import index from './index.json' with { type: 'json' };

export { index as release };

export interface UpgradedServer extends TestServer {
  /** Each with the session that 0.1.0 gave them. */
  people: Record<keyof typeof index.people, Person>;
  cases: Record<keyof typeof index.cases, { id: string }>;
  /** A copy of 0.1.0's, which the server may write to. */
  photoFolder: string;
}

/** Today's server on a copy of 0.1.0's database and photos, with its clock at the moment they were saved. */
export async function startUpgradedServer(
  options: Parameters<typeof startServer>[0] = {},
): Promise<UpgradedServer> {
  const photoFolder = await mkdtemp(join(tmpdir(), 'vehicle-cases-'));
  await cp(new URL('photos', import.meta.url), photoFolder, { recursive: true });
  const dump = await readFile(new URL('database.sql', import.meta.url), 'utf8');
  const clock = new TestClock();
  clock.set(index.made_at);
  const server = await startServer({ dump, clock, photoStore: folderStore(photoFolder), ...options });

  const people = Object.entries(index.people).map(([name, { token, ...member }]) => [
    name,
    withToken(server, member, member as Member, token),
  ]);
  return {
    ...server,
    people: Object.fromEntries(people),
    cases: Object.fromEntries(Object.entries(index.cases).map(([name, id]) => [name, { id }])),
    photoFolder,
    close: () => server.close().then(() => rm(photoFolder, { recursive: true })),
  } as UpgradedServer;
}
