import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { CaseApi } from '@vehicle-cases/client';
import { checkpointText, type Changes } from '@vehicle-cases/domain';
import { expect, test, vi } from 'vitest';
import { draftFor } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { query } from '../commands/program';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const WRITERS = 32;
const eventually = <T>(work: () => T | Promise<T>) => vi.waitFor(work, { timeout: 60_000, interval: 50 });

test(
  `the change feed misses and repeats nothing under ${WRITERS} writers on two servers, killed ${ROUNDS} times`,
  async () => {
    const site = await Installation.create();
    const servers = await Promise.all([site.serve(), site.serve()]);
    const admin = await site.found(servers[0]);
    const draft = await draftFor(admin.on(servers[0]));
    let turn = 0;
    const insist = <T>(call: (api: CaseApi) => Promise<T>) =>
      eventually(() => call(admin.on(servers[turn++ % 2]!)));

    const written: string[] = [];
    let writing = true;
    async function keepWriting() {
      while (writing) {
        const [client_id, commentId] = [randomUUID(), randomUUID()];
        const { id } = await insist(({ cases }) => cases.report({ ...draft, client_id }));
        await insist(({ cases }) =>
          cases.act(id, { type: 'comment', text: 'Still there', client_id: commentId }),
        );
        written.push(`${id} 1`, `${id} 2`);
      }
    }

    const read: Changes['items'] = [];
    async function keepReading(writers: Promise<unknown>) {
      let hasEnded = false;
      void writers.finally(() => (hasEnded = true));
      for (let after = 0; !hasEnded || read.length < written.length; await pause(20)) {
        const { items, next } = await insist(({ ledger }) => ledger.changes(after));
        read.push(...items);
        after = next;
      }
    }

    const reader = keepReading(Promise.all(Array.from({ length: WRITERS }, keepWriting)));
    await eventually(() => expect(read.length).toBeGreaterThan(0));
    const early = await insist(({ ledger }) => ledger.checkpoint());
    for (let round = 0; round < ROUNDS; round++) {
      const goal = read.length + 2 * WRITERS;
      await eventually(() => expect(read.length).toBeGreaterThan(goal));
      const victim = servers[round % 2]!;
      await victim.program.stop('SIGKILL');
      servers[round % 2] = await site.serve({ PORT: victim.port });
    }
    writing = false;
    await reader;

    const seen = read.map(({ case_id, seq }) => `${case_id} ${seq}`);
    expect([...seen].sort()).toEqual(written.sort());
    expect(await query(site.databaseUrl, 'select 1 from case_events')).toHaveLength(seen.length);
    expect(read.map(({ position }) => position - read[0]!.position)).toEqual(read.map((_, place) => place));
    expect(
      read.filter(({ case_id, seq }, place) => seq === 2 && seen.indexOf(`${case_id} 1`) > place),
    ).toEqual([]);

    const [holds, fails] = await Promise.all(
      [early, { ...early, size: early.size + 1 }].map((checkpoint) =>
        site.run(['verify-audit', '--checkpoint', checkpointText(checkpoint)]),
      ),
    );
    expect(holds).toMatchObject({ code: 0, stdout: expect.stringMatching(/^The checkpoint holds/) });
    expect(fails).toMatchObject({ code: 1, stdout: expect.stringMatching(/they give another root/) });
  },
  120_000 + ROUNDS * 30_000,
);
