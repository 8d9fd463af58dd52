import type { Overview } from '@vehicle-cases/domain';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { Db } from '../../src/db/transaction';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const server = await startServer();
afterAll(() => server.close());

test('a duplicate that is marked while Overview is read is not taken from the rejected cases', async () => {
  const org = await makeOrganisation(server);
  const [main, copy] = [await reportCase(org), await reportCase(org)];
  const { send } = Db.prototype;
  let earlier: Promise<unknown> = Promise.resolve();
  // Overview's statements go one at a time, and a colleague acts just after the closed cases have been counted.
  const spy = vi.spyOn(Db.prototype, 'send').mockImplementation(function (query) {
    const sent = earlier.then(async () => {
      const rows = await send.call(this, query);
      if (query.sql.includes('as "rejected"')) {
        spy.mockRestore();
        await act(org.handler, copy, 'duplicate', { to: main.id });
      }
      return rows;
    });
    earlier = sent;
    return sent;
  });
  onTestFinished(() => spy.mockRestore());
  const read = async () => succeeded(await org.manager.call<Overview>('GET', '/overview'));

  expect(await read()).toMatchObject({ counts: { rejected: 0 }, duplicates: 0 });
  expect(await read()).toMatchObject({ counts: { rejected: 0 }, duplicates: 1 });
});
