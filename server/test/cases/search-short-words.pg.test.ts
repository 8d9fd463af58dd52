import { afterAll, expect, test, vi } from 'vitest';
import { LOOK_DEPTHS } from '../../src/cases/search';
import { Db } from '../../src/db/transaction';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { countAsLarge, numbers, oneTo, storeCases } from './helpers';

const server = await startServer();
afterAll(() => server.close());

test('a word of two letters is found past the usual looks, without reading every description', async () => {
  const org = await makeOrganisation(server);
  const createdAt = server.clock.now();
  const all = oneTo(LOOK_DEPTHS[2] + 600);
  // One falls where each look ends and the next begins.
  const matches = all.filter((number) => number % 500 === 0);
  await storeCases(
    server,
    org,
    all.map((number) => ({
      createdAt,
      description: matches.includes(number) ? 'The AC blows warm' : 'Nothing special',
    })),
  );
  await countAsLarge(server, org);
  const send = vi.spyOn(Db.prototype, 'send');

  expect(await numbers(org.handler, 'status=open&q=ac')).toEqual(matches);
  expect(send.mock.calls.filter(([{ sql }]) => sql.includes('cases_with_text'))).toHaveLength(0);
});
