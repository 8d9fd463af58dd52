import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createHttpCaseApi, type CaseApi } from '@vehicle-cases/client';
import type { Organisation } from '@vehicle-cases/domain';
import { createOrganisation } from '../../server/src/admin/new-organisation';
import { makeOrganisation, type TestOrganisation } from '../../test-support/organisation';
import { makePerson, type Person } from '../../test-support/person';
import type { RunningClock } from './clock';
import { startBrowserServer, type BrowserServer } from './server';
import { signInThroughPicker, startSignedIn } from './sign-in';

interface TestFixtures {
  /** Real time again at the start of each test. */
  clock: RunningClock;
  /** A small fleet with a member of each role, and no cases. */
  org: TestOrganisation;
  /** As `create-org` leaves it, once its admin has joined. */
  emptyOrg: Organisation & { admin: Person };
  apiOf: (person: Pick<Person, 'token'>) => CaseApi;
  /** A device of its own, signed in and at this address under /app/. */
  openAs: (person: Pick<Person, 'token'>, address?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Through the Sign-in screen and the account picker. Without a person, as someone new. */
  signIn: (page: Page, person?: Person) => Promise<void>;
  /** A test fails if any are left here when it ends. */
  pageErrors: string[];
}

interface WorkerFixtures {
  /** Whether the server says that it is the trial. */
  trial: boolean;
  /** Whether it has a mail server, which is then `server.smtp`. */
  sendsMail: boolean;
  server: BrowserServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  trial: [false, { scope: 'worker', option: true }],
  sendsMail: [false, { scope: 'worker', option: true }],

  server: [
    async ({ trial, sendsMail }, provide) => {
      const server = await startBrowserServer({ trial, sendsMail });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),

  clock: [
    async ({ server }, provide) => {
      await provide(server.clock);
      server.clock.reset();
    },
    { auto: true },
  ],

  pageErrors: async ({ server: _server }, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: ({ context, pageErrors }, provide) => provide(watched(context, pageErrors)),

  org: async ({ server }, provide) => provide(await makeOrganisation(server)),

  emptyOrg: async ({ server }, provide) => {
    const values = { name: 'Sample Start-up', time_zone: 'Europe/Stockholm' };
    const { organisation } = await server.database.asOwner((db) =>
      createOrganisation(db, values, server.clock.now()),
    );
    await provide({
      ...organisation,
      admin: await makePerson(server, { org_id: organisation.id, role: 'admin' }),
    });
  },

  apiOf: ({ server }, provide) =>
    provide((person) => createHttpCaseApi({ baseUrl: server.url, token: () => person.token })),

  openAs: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ token }, address = 'home', options = {}) => {
      const context = watched(await browser.newContext(options), pageErrors);
      contexts.push(context);
      const page = await context.newPage();
      await startSignedIn(page, token);
      await page.goto(address);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  signIn: ({ server }, provide) => provide((page, person) => signInThroughPicker(server, page, person)),
});

function watched(context: BrowserContext, errors: string[]): BrowserContext {
  return context.on('weberror', (failure) => errors.push(failure.error().stack ?? failure.error().message));
}
