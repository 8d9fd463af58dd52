import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { run } from './program';

const closedPort = await getPort({ host: '127.0.0.1' });
const settings = {
  DATABASE_URL: `postgres://nobody:hunter2@127.0.0.1:${closedPort}/none`,
  GOOGLE_ISSUER: `http://127.0.0.1:${closedPort}`,
  GOOGLE_CLIENT_ID: 'test-client',
  GOOGLE_CLIENT_SECRET: 'hunter2',
};

test.each([
  ['DATABASE_URL', { DATABASE_URL: undefined }],
  ['GOOGLE_CLIENT_ID', { GOOGLE_CLIENT_ID: undefined }],
  ['GOOGLE_CLIENT_SECRET', { GOOGLE_CLIENT_SECRET: ' ' }],
  ['GOOGLE_ISSUER', { PUBLIC_URL: 'https://cases.example.com' }],
  ['DATABASE_URL: The database is not available', {}],
])('serve refuses to start in one line, with no secret in it: %s', async (beginning, change) => {
  const { code, stdout, stderr } = await run(['serve'], { ...settings, ...change });
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(new RegExp(`^${beginning}.*\\n$`));
  expect(stderr).not.toContain('hunter2');
});

test.each([
  [['create-org', '--name', 'Sample Haulage'], /--time-zone/],
  [['invite', '--org', 'any', '--role', 'owner'], /reporter, handler, manager, admin/],
  [['verify-audit', '--fingerprint', 'abc123'], /^--fingerprint must be/],
  [['verify-audit'], /^DATABASE_URL must be set\.\n$/],
  [['start'], /unknown command/],
])('%j is refused with what is wrong', async (args, problem) => {
  expect(await run(args, {})).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(problem) });
});

test('nothing that serve imports leads to the trial or the embedded database', async () => {
  const { metafile } = await build({
    entryPoints: [fileURLToPath(new URL('../../src/commands/serve.ts', import.meta.url))],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const imported = Object.values(metafile.inputs).flatMap(({ imports }) => imports.map(({ path }) => path));
  expect(imported).toContain('pg');
  expect(imported.filter((path) => /trial\/|pglite|oidc-provider/.test(path))).toEqual([]);
});

test("--version prints the package's version", async () => {
  expect(await run(['--version'], {})).toMatchObject({ code: 0, stdout: `${manifest.version}\n` });
});
