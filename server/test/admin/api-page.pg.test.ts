import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { FullCase } from '@vehicle-cases/domain';
import { afterAll, expect, it } from 'vitest';
import { makeApiKey } from '../../../test-support/api-key';
import { succeeded } from '../../../test-support/call';
import { act } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const server = await startServer();
afterAll(() => server.close());

it("runs the examples on the API's page", async () => {
  const page = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const examples = (heading: string): string[] =>
    [...page.split(`# ${heading}\n`)[1]!.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script!);
  const [report, follow] = examples('A program');
  const org = await makeOrganisation(server);
  const { token } = await makeApiKey(server, org, 'handler');
  const env = { PATH: process.env.PATH, PUBLIC_URL: server.url, KEY: token, FAULT_ID: randomUUID() };
  const run = async (script: string): Promise<string> =>
    (await promisify(execFile)('sh', ['-ec', script], { env })).stdout;

  const id = (await run(report!)).trim();
  expect((await run(report!)).trim()).toBe(id);
  await act(org.handler, succeeded(await org.handler.call<FullCase>('GET', `/cases/${id}`)), 'take');
  await server.app.worker.runUntilIdle('entries');

  // The program never ends by itself, so here its third pause ends it.
  const printed = await run(`sleep() { pauses="x$pauses"; [ "$pauses" != xxx ] || exit 0; }\n${follow}`);
  expect(printed).toBe(`${id} created\n${id} assigned\n${id} status_changed\n`);

  const [defineApi] = report!.split('\n');
  const runUnder = (heading: string) => run(`${defineApi}\nCASE=${id}\n${examples(heading)[0]}`);
  expect(await runUnder('Listing cases')).toBe('1 ABC-123\n');
  expect(JSON.parse(await runUnder('Acting on a case'))).toMatchObject({ id, severity: 'high' });
});
