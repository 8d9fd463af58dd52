import { expect, test } from 'vitest';
import { Installation } from '../commands/installation';
import { Load } from './load';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

test(
  `nothing acknowledged is lost or doubled when the server is killed under load, ${ROUNDS} times`,
  async ({ annotate }) => {
    const site = await Installation.create();
    let server = await site.serve();
    const load = await Load.start((await site.found(server)).on(server));

    for (let round = 0; round < ROUNDS; round++) {
      await load.progress();
      await server.program.stop('SIGKILL');
      server = await site.serve({ PORT: server.port });
    }

    await load.expectNothingLostOrDoubled();
    expect(load.retries).toBeGreaterThanOrEqual(ROUNDS);
    expect(await site.run(['verify-audit'])).toMatchObject({ code: 0, stdout: load.auditLine() });
    await annotate(`${load.retries} calls were sent again. ${load.auditLine()}`);
  },
  60_000 + ROUNDS * 30_000,
);
