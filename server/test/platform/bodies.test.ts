import { afterAll, expect, test } from 'vitest';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const server = await startServer();
afterAll(() => server.close());

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
  'an empty body labelled %s is the same as none',
  async (type) => {
    const org = await makeOrganisation(server);
    const { id } = await reportCase(org);
    const headers = { 'content-type': type };
    expect((await org.handler.call('POST', '/cases/take-next', '', headers)).body).toMatchObject({ id });
    expect((await org.handler.call('POST', '/auth/sign-out', '', headers)).status).toBe(204);
  },
);

test('text in another encoding than UTF-8 is refused, and not stored garbled', async () => {
  const org = await makeOrganisation(server);
  const { id } = await reportCase(org);
  const comment = (encoding: BufferEncoding): ReturnType<typeof org.reporter.call> =>
    org.reporter.call(
      'POST',
      `/cases/${id}/actions`,
      Buffer.from(JSON.stringify({ type: 'comment', text: 'Står vid grinden' }), encoding),
      { 'content-type': 'application/json' },
    );

  expect(await comment('latin1')).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
  expect((await comment('utf8')).body).toMatchObject({ events: [{ seq: 1 }, { text: 'Står vid grinden' }] });
});
