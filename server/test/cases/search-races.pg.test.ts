import { PAGE_SIZE } from '@vehicle-cases/domain';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { LOOK_DEPTHS } from '../../src/cases/search';
import { Db } from '../../src/db/transaction';
import { act, readCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { countAsLarge, numbers, oneTo, storeCases } from './helpers';

const server = await startServer();
afterAll(() => server.close());

/** Has a colleague act just after the search has first read the top of the list. */
function afterFirstLook(change: () => Promise<unknown>) {
  const { send } = Db.prototype;
  const spy = vi.spyOn(Db.prototype, 'send').mockImplementation(async function (query) {
    const result = await send.call(this, query);
    if (query.sql.includes('row_number()')) {
      spy.mockRestore();
      await change();
    }
    return result;
  });
  onTestFinished(() => spy.mockRestore());
}

test.each([
  ['a case above the end of the first look', LOOK_DEPTHS[0] + 40, 20, [1]],
  ['the last cases of the page', PAGE_SIZE + 10, 1, [PAGE_SIZE, PAGE_SIZE + 1]],
])('a search misses no other match when a colleague moves %s meanwhile', async (_, count, spacing, moved) => {
  const org = await makeOrganisation(server);
  const matches = oneTo(count).filter((number) => number % spacing === 0);
  const cases = await storeCases(
    server,
    org,
    oneTo(count).map((number) => ({
      createdAt: server.clock.now(),
      description: matches.includes(number) ? 'The door rattles' : 'Nothing special',
    })),
  );
  await countAsLarge(server, org);
  const others = (found: number[]) => found.filter((number) => !moved.includes(number));
  const rate = vi.fn(async () => {
    for (const number of moved) {
      await act(org.manager, await readCase(org.manager, cases[number - 1]), 'set_severity', { to: 'low' });
    }
  });

  afterFirstLook(rate);
  // Under a filter, the first look is the shortest.
  expect(others(await numbers(org.handler, 'duplicate=false&q=rattles'))).toEqual(others(matches));
  expect(rate).toHaveResolvedTimes(1);
});
