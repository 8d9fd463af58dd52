import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { expect, test } from 'vitest';
import { withoutGuards } from '../audit/tampering';
import { draftFor, photoFile, reportOn } from './fleet';
import { Installation, userWith } from './installation';
import { holdPort, lastLine, query, scratchFolder } from './program';

const ID = /[\da-f-]{36}/;

function createOrg(name: string, zone = 'Europe/Stockholm'): string[] {
  return ['create-org', '--name', name, '--time-zone', zone];
}

test('commands that start together on an empty database all succeed', async () => {
  const site = await Installation.create();
  const [first, second, ...made] = await Promise.all([
    site.serve(),
    site.serve(),
    site.run(createOrg('First')),
    site.run(createOrg('Second')),
  ]);
  expect(made).toMatchObject([
    { code: 0, stderr: '' },
    { code: 0, stderr: '' },
  ]);
  const admin = await site.signIn(first, lastLine(made[1]));
  expect((await admin.on(second).auth.me()).membership).toMatchObject({ role: 'admin', org_name: 'Second' });
});

test('create-org and invite each print a code that works once', async () => {
  const site = await Installation.create();
  const server = await site.serve();
  const made = await site.run(createOrg('Åkeri Sample', 'europe/helsinki'));
  const id = ID.exec(made.stdout)?.[0] ?? '';
  const invited = await site.run(['invite', '--org', id, '--role', 'manager']);

  for (const [code, role] of [
    [lastLine(made), 'admin'],
    [lastLine(invited), 'manager'],
  ]) {
    expect(code).toMatch(/^[A-Z\d]{6}$/);
    const { membership } = await (await site.signIn(server, code)).on(server).auth.me();
    expect(membership).toMatchObject({
      role,
      org_id: id,
      org_name: 'Åkeri Sample',
      time_zone: 'Europe/Helsinki',
    });
    await expect(site.signIn(server, code)).rejects.toMatchObject({ code: 'invalid_invite' });
  }

  const personal = await site.run(['invite', '--org', id, '--role', 'admin', '--email', ' Ada@Example.com']);
  expect(personal.stdout).toContain('lets ada@example.com join');
  await expect(site.signIn(server, lastLine(personal))).rejects.toMatchObject({ code: 'invalid_invite' });
  const idToken = await site.issuer.idToken({ sub: 'ada', email: 'ada@example.com' });
  const { auth } = userWith((await userWith('').on(server).auth.signIn(idToken)).token).on(server);
  await auth.redeem(lastLine(personal));
  expect((await auth.me()).membership).toMatchObject({ role: 'admin', org_id: id });

  const refusals = await Promise.all([
    site.run(createOrg('Nowhere', 'Mars/Olympus')),
    site.run(createOrg(' ')),
    site.run(['invite', '--org', 'Åkeri', '--role', 'admin']),
    site.run(['invite', '--org', id, '--role', 'admin', '--email', 'ada']),
  ]);
  expect(refusals).toEqual(
    [/^--time-zone: .*\n$/, /^--name: .*\n$/, new RegExp(`^--org: .*${id}.*\n$`), /^--email: .*\n$/].map(
      (line) => {
        return { code: 1, stdout: '', stderr: expect.stringMatching(line) };
      },
    ),
  );
  expect(await query(site.databaseUrl, 'select id from organisations')).toEqual([{ id }]);
});

test('serve names PORT when the port is busy', async () => {
  const site = await Installation.create();
  const { port, letGo } = await holdPort();
  const ending = await site.run(['serve'], { ...site.serverSettings(), PORT: port }).finally(letGo);
  expect(ending).toMatchObject({ code: 1, stderr: `PORT: ${port} is in use. Set PORT to a free port.\n` });
});

test('serve names PHOTO_DIR when the folder cannot be made', async () => {
  const site = await Installation.create();
  await writeFile(site.photoDir, 'a file in the way');
  const ending = await site.run(['serve'], site.serverSettings());
  expect(ending).toMatchObject({ code: 1, stderr: expect.stringMatching(/^PHOTO_DIR: .*\n$/) });
});

test('a stopping server ends its streams, finishes the request under way, and has logged no token', async () => {
  const site = await Installation.create();
  const server = await site.serve();
  const admin = await site.found(server);
  const headers = { Authorization: `Bearer ${admin.token}`, 'Content-Type': 'application/json' };
  const draft = await draftFor(admin.on(server));
  const stream = await fetch(`${server.url}/cases/stream`, { headers });
  const slow = request(`${server.url}/cases`, {
    method: 'POST',
    headers: { ...headers, Expect: '100-continue' },
  });
  await once(slow, 'continue');

  const ended = server.program.stop();
  await stream.text();
  const [answer] = (await once(slow.end(JSON.stringify(draft)), 'response')) as [IncomingMessage];
  expect(answer.resume().statusCode).toBe(201);

  const { code, stdout, stderr } = await ended;
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  const log = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(log).toContainEqual(expect.objectContaining({ route: '/cases', status: 201 }));
  expect(stdout).not.toContain(admin.token);
});

test('verify-audit, as an ordinary owner, sees every organisation and names a changed case', async () => {
  const site = await Installation.create();
  const powers = 'select rolsuper, rolbypassrls from pg_roles where rolname = current_user';
  expect(await query(site.databaseUrl, powers)).toEqual([{ rolsuper: false, rolbypassrls: false }]);
  const server = await site.serve();
  const [ours, theirs] = [(await site.found(server)).on(server), (await site.found(server)).on(server)];
  const subject = await reportOn(ours);
  await ours.photos.upload(subject.id, randomUUID(), await photoFile());
  const draft = await draftFor(theirs);
  // More than fit in one batch.
  for (let round = 0; round < 51; round++) {
    await Promise.all(
      Array.from({ length: 10 }, () => theirs.cases.report({ ...draft, client_id: randomUUID() })),
    );
  }

  const printed = [
    'verify-audit',
    '--fingerprint',
    subject.fingerprint.toUpperCase().replace(/.{8}/g, '$& '),
  ];
  const [whole, known, unknown, elsewhere] = await Promise.all([
    site.run(['verify-audit']),
    site.run(printed),
    site.run(['verify-audit', '--fingerprint', '0'.repeat(64)]),
    site.run(['verify-audit'], { PHOTO_DIR: await scratchFolder() }),
  ]);
  expect(whole).toMatchObject({
    code: 0,
    stdout: 'Checked 511 cases, 512 events and 1 photo. The record is sound.\n',
  });
  expect(known).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/^Case #1 .* event 1 of 2\. Its chain is sound/),
  });
  expect(unknown).toMatchObject({ code: 1, stdout: expect.stringMatching(/^No case has this fingerprint/) });
  expect(elsewhere).toMatchObject({ code: 1, stderr: expect.stringMatching(/^PHOTO_DIR: /) });

  await query(
    site.databaseUrl,
    withoutGuards(`update cases set drivable = false where id = '${subject.id}'`),
  );
  const fault = `Case #1 of Sample Haulage (${subject.id}): its events give a different drivable.\n`;
  for (const ending of await Promise.all([site.run(['verify-audit']), site.run(printed)])) {
    expect(ending).toMatchObject({ code: 1, stdout: expect.stringContaining(fault) });
  }
});
