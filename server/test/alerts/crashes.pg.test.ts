import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MailServer } from '../../../test-support/mail-server';
import { draftFor } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { query } from '../commands/program';
import { allAlerts } from './helpers';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const eventually = (expectation) => vi.waitFor(expectation, { timeout: 60_000, interval: 100 });

test(
  `no alert is lost or doubled, and a mail repeats only as itself, when either of two servers is killed ${ROUNDS} times`,
  async () => {
    const smtp = await MailServer.start();
    onTestFinished(() => smtp.down());
    const site = await Installation.create();
    const servers = await Promise.all([site.serve(smtp.env), site.serve(smtp.env)]);
    const admin = await site.found(servers[0]);
    const driver = await site.enrol(servers[0], admin, 'reporter');
    const draft = { ...(await draftFor(driver.on(servers[0]))), drivable: false };
    // Ends the wait between mails, and for a dead server's claim, since these servers run on the real clock.
    const skipWaits = () => query(site.databaseUrl, `update mailboxes set next_at = '2000-01-01'`);

    const reported: string[] = [];
    let stopping = false;
    const insist = (call) =>
      vi.waitFor(() => call(driver.on(servers[Math.round(Math.random())]).cases), {
        timeout: 60_000,
        interval: 20,
      });
    async function keepReporting() {
      while (!stopping) {
        const client_id = randomUUID();
        const { id } = await insist((cases) => cases.report({ ...draft, client_id }));
        for (const client_id of [randomUUID(), randomUUID()]) {
          await insist((cases) => cases.act(id, { type: 'comment', text: 'Do not drive it', client_id }));
        }
        reported.push(id);
      }
    }

    // The first server to die does so in the middle of a mail, which the mail server has already got.
    smtp.answer = () => 'hang';
    const drivers = Promise.all([keepReporting(), keepReporting()]);
    await eventually(() => expect(smtp.attempts).toHaveLength(1));
    smtp.answer = () => 250;
    for (let round = 0; round < Math.max(ROUNDS, 2); round++) {
      const goal = reported.length + 3;
      await eventually(() => expect(reported.length).toBeGreaterThan(goal));
      const victim = servers[round % 2];
      await victim.program.stop('SIGKILL');
      servers[round % 2] = await site.serve({ ...smtp.env, PORT: victim.port });
      if (round > 0) await skipWaits();
    }
    stopping = true;
    await drivers;
    await eventually(async () => {
      await skipWaits();
      const waiting = 'select 1 from pending_entries union all select 1 from mail_items';
      expect(await query(site.databaseUrl, waiting)).toEqual([]);
    });

    const alerts = await allAlerts(admin.on(servers[0]).alerts.list);
    expect(alerts.map(({ case_id, kind, count }) => `${case_id} ${kind} ${count}`).sort()).toEqual(
      reported.flatMap((id) => [`${id} comment 2`, `${id} off_road 1`]).sort(),
    );
    expect(smtp.mails[0].messageId).toBe(smtp.attempts[0].messageId);
    const distinct = [...new Map(smtp.mails.map((mail) => [mail.messageId, mail])).values()];
    const lines = distinct.flatMap(({ text }) => text.match(/^#\d+ .*off the road$/gm) ?? []);
    const leftOut = distinct.reduce((sum, { text }) => sum + Number(/^… and (\d+)/m.exec(text)?.[1] ?? 0), 0);
    expect(new Set(lines).size).toBe(lines.length);
    expect(lines.length + leftOut).toBeGreaterThanOrEqual(reported.length);
  },
  120_000 + ROUNDS * 30_000,
);
