import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FairQueue, type QueueLimits } from '../../src/platform/fair-queue';

/** Work that runs until it is told to end. */
function queueOf(limits: QueueLimits) {
  const queue = new FairQueue(limits);
  const started: string[] = [];
  const running: { org: string; end(fails: boolean): void }[] = [];
  const outcomes: Promise<unknown>[] = [];
  function add(org: string) {
    const work = () =>
      new Promise((resolve, reject) => {
        started.push(org);
        running.push({ org, end: (fails) => (fails ? reject(new Error('failed')) : resolve('done')) });
      });
    outcomes.push(queue.run(org, work).catch((error) => error.message));
    return settle();
  }
  function end(place = 0, fails = false) {
    running.splice(place % running.length, 1)[0]?.end(fails);
    return settle();
  }
  return { add, end, started, running, outcomes };
}

test('organisations take turns, however much each has waiting', async () => {
  const { add, end, started, running } = queueOf({ running: 1, runningEach: 1, waitingEach: 9 });
  for (const org of 'AAAAABBC') await add(org);
  while (running.length > 0) await end();
  expect(started.join('')).toBe('ABCABAAA');
});

test('a full queue refuses only its own organisation, and takes more when there is room', async () => {
  const { add, end, outcomes, running } = queueOf({ running: 2, runningEach: 1, waitingEach: 1 });
  for (const org of 'AAAB') await add(org);
  expect(await outcomes[2]).toBe('queue_full');
  expect(running.map(({ org }) => org)).toEqual(['A', 'B']);
  await end(0, true);
  await add('A');
  while (running.length > 0) await end();
  expect(await Promise.all(outcomes)).toEqual(['failed', 'done', 'queue_full', 'done', 'done']);
});

test('no limit is passed and no place stands empty, in whatever order work comes, ends and fails', async () => {
  const step = fc.oneof(fc.constantFrom('A', 'A', 'B', 'C'), fc.tuple(fc.nat(2), fc.boolean()));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      const { add, end, started, running } = queueOf({ running: 3, runningEach: 2, waitingEach: Infinity });
      const added: string[] = [];
      const count = (orgs: string[], org: string) => orgs.filter((each) => each === org).length;
      for (const each of steps) {
        if (typeof each === 'string') added.push(each);
        await (typeof each === 'string' ? add(each) : end(...each));
        const now = running.map(({ org }) => org);
        const unfinished = (org: string) => count(added, org) - count(started, org) + count(now, org);
        const allowed = [...'ABC'].reduce((sum, org) => sum + Math.min(unfinished(org), 2), 0);
        expect(now.length).toBe(Math.min(allowed, 3));
        expect(Math.max(...[...'ABC'].map((org) => count(now, org)))).toBeLessThanOrEqual(2);
      }
    }),
  );
});
