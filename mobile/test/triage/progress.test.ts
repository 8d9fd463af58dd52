import fc from 'fast-check';
import '../../../domain/test/seed';
import { advance, TRIAGE_START, upcoming, type TriageProgress } from '@/lib/triage/progress';

const FORTY = Array.from({ length: 40 }, (_, index) => String(index));

function showNext(progress: TriageProgress, queue: string[], now: number): TriageProgress {
  const [id] = upcoming(progress, queue, now);
  return id === undefined ? progress : { ...progress, current: { id, revisited: false } };
}

/** Both start on the first case, and each takes their own number of seconds to read one. */
function triageTogether(paces: number[]) {
  let queue = FORTY;
  let meetings = 0;
  const people = paces.map((pace) => ({ pace, at: pace, progress: showNext(TRIAGE_START, queue, 0) }));
  while (people.some(({ progress }) => progress.current)) {
    const person = people.filter(({ progress }) => progress.current).sort((a, b) => a.at - b.at)[0]!;
    const { id } = person.progress.current!;
    const met = !queue.includes(id);
    meetings += Number(met);
    queue = queue.filter((other) => other !== id);
    const now = person.at * 1000;
    person.progress = showNext(advance(person.progress, met ? 'met' : 'done', queue, now), queue, now);
    person.at += person.pace;
  }
  return { meetings, left: queue };
}

it('lets two people rate 40 cases and meet on at most a quarter of them, whatever their pace', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2, max: 30 }), { minLength: 2, maxLength: 2 }), (paces) => {
      const { meetings, left } = triageTogether(paces);

      expect(left).toEqual([]);
      expect(meetings).toBeLessThanOrEqual(10);
    }),
    { numRuns: 300 },
  );
});

it('comes back to the head of the queue when the colleague has not gone on', () => {
  const queue = FORTY.slice(1);
  const progress = advance(showNext(TRIAGE_START, FORTY, 0), 'met', queue, 0);

  expect(upcoming(progress, queue, 1000)[0]).toBe('6');
  expect(upcoming(progress, queue, 121_000)[0]).toBe('1');
});
