import { checkpointText } from '@vehicle-cases/domain';
import { afterAll, expect, test } from 'vitest';
import { DAY, HOUR } from '../../../test-support/clock';
import { MailServer } from '../../../test-support/mail-server';
import { makeOrganisation } from '../../../test-support/organisation';
import { makePerson } from '../../../test-support/person';
import { startServer } from '../../../test-support/server';
import { settledCheckpoint } from './helpers';

const smtp = await MailServer.start();
const server = await startServer({ env: smtp.env });
const second = await startServer({ env: smtp.env, beside: server });
afterAll(async () => {
  for (const running of [second, server]) await running.close();
  await smtp.down();
});

async function mailsAfter(ms: number): Promise<number> {
  server.clock.advance(ms);
  await Promise.all([server, second].map(({ app }) => app.worker.runUntilIdle('checkpoint_mail')));
  return smtp.mails.length;
}

test('each active admin gets the checkpoint once a week, and an hour later if the mail failed', async () => {
  const org = await makeOrganisation(server);
  const leaver = await makePerson(server, { org_id: org.id, role: 'admin' });
  await org.admin.call('PATCH', '/me', { language: 'sv' });
  expect(await mailsAfter(0)).toBe(0);
  await org.admin.call('PATCH', `/members/${leaver.id}`, { active: false });
  const checkpoint = await settledCheckpoint(server, org.admin);

  expect([await mailsAfter(6 * DAY), await mailsAfter(DAY), await mailsAfter(6 * DAY)]).toEqual([0, 1, 1]);
  expect(smtp.to(org.admin)).toMatchObject([
    {
      subject: `${org.name}: Veckans kontrollpunkt för historiken`,
      text: expect.stringContaining(`verify-audit --checkpoint ${checkpointText(checkpoint)}\n`),
    },
  ]);

  smtp.answer = () => 451;
  expect(await mailsAfter(DAY)).toBe(1);
  smtp.answer = () => 250;
  expect([await mailsAfter(0), await mailsAfter(HOUR), await mailsAfter(HOUR)]).toEqual([1, 2, 2]);
});
