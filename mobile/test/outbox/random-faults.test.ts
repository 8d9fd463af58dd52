import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { answering, filedBy, losingReply, losingRequest, Phone, working, type Link } from './phone';

const server = await startServer();
afterAll(() => server.close());

const FATES = [
  'arrives',
  'request lost',
  'reply lost',
  'reply cut',
  '401',
  '429',
  '500',
  '503',
  'killed',
] as const;
type Fate = (typeof FATES)[number];

const move = fc.oneof(
  { weight: 3, arbitrary: fc.record({ report: fc.integer({ min: 0, max: 6 }) }) },
  { weight: 4, arbitrary: fc.record({ wait: fc.constantFrom(0, 5000, 40_000, 200_000) }) },
  { weight: 3, arbitrary: fc.constantFrom('restart', 'change driver', 'go offline', 'reconnect') },
);
const moves = fc.array(move, { minLength: 10, maxLength: 16 });
const fates = fc.array(fc.oneof(fc.constant<Fate>('arrives'), fc.constantFrom(...FATES)), { minLength: 60 });

test('through any run of faults, each report reaches the server once, as its author, with all its photos', async () => {
  const met = new Set<string>();
  await fc.assert(
    fc.asyncProperty(moves, fates, async (moves, fates) => {
      const org = await makeOrganisation(server);
      const phone = new Phone(server);
      const drivers = [org.reporter, org.otherReporter] as const;
      const written = new Map(drivers.map((driver) => [driver, new Map<string, number[]>()]));
      let driver = org.reporter;
      let app = phone.launch(driver);
      let needsLaunch = false;

      const links: Record<Fate, Link> = {
        arrives: working,
        'request lost': losingRequest,
        'reply lost': losingReply,
        'reply cut': async (forward) => new Response((await (await forward()).text()).slice(0, 20)),
        401: (forward, kind) => ((needsLaunch = true), answering(401)(forward, kind)),
        429: answering(429, { 'Retry-After': '20' }),
        500: (forward, kind) => forward().then(() => answering(500)(forward, kind)),
        503: answering(503),
        killed: (forward) => ((needsLaunch = true), app.kill(), forward()),
      };
      let request = 0;
      phone.link = (forward, kind) => {
        const fate = phone.offline ? 'request lost' : (fates[request++] ?? 'arrives');
        met.add(`${kind} ${fate}`);
        return links[fate](forward, kind);
      };

      async function relaunch(): Promise<void> {
        app.kill();
        await driver.signInAgain();
        await phone.wait();
        needsLaunch = false;
        app = phone.launch(driver);
        await phone.wait();
      }

      for (const move of moves) {
        while (needsLaunch) await relaunch();
        if (typeof move === 'object' && 'report' in move) {
          const widths = Array.from({ length: move.report }, (_, index) => 40 + index);
          const draft = await phone.fillIn(org, widths);
          void app.outbox.submit(draft);
          written.get(driver)!.set(draft.client_id, widths);
        } else if (typeof move === 'object') {
          await phone.wait(move.wait);
        } else if (move === 'restart' || move === 'change driver') {
          if (move === 'change driver') driver = drivers.find((other) => other !== driver)!;
          await relaunch();
        } else {
          phone.offline = move === 'go offline';
          if (!phone.offline) app.outbox.sendAll();
        }
        await phone.wait();
      }

      Object.assign(phone, { offline: false, link: working });
      for (driver of drivers) {
        await relaunch();
        app.outbox.sendAll();
        await phone.wait();
      }
      for (const [author, drafts] of written) {
        expect((await filedBy(server, author)).sort()).toEqual([...drafts].sort());
      }
      expect([...phone.stored.keys()]).toEqual([]);
      expect([...phone.files.keys()]).toEqual([]);
    }),
    { numRuns: 20 },
  );
  expect([...met].sort()).toEqual(FATES.flatMap((fate) => [`photo ${fate}`, `report ${fate}`]).sort());
});
