const MOST_LEFT_TO_COLLEAGUE = 5;
/** After this the colleague may have stopped, and the cases left to them come first again. */
const LEFT_FOR_MS = 120_000;

/** How a case was left: dealt with, put off, or found rated by a colleague. */
export type Outcome = 'done' | 'skipped' | 'met';

/** One person's way through the unrated cases. */
export interface TriageProgress {
  /** Null until there is a case to show. It stays while the queue changes around it. */
  current: { id: string; revisited: boolean } | null;
  passed: { id: string; outcome: Outcome }[];
  leftToColleague: { ids: string[]; until: number };
}

export const TRIAGE_START: TriageProgress = {
  current: null,
  passed: [],
  leftToColleague: { ids: [], until: 0 },
};

/** The cases still to show, the next first. Those left to a colleague come last, and from their far end. */
export function upcoming(progress: TriageProgress, queue: string[], now: number): string[] {
  const { current, passed, leftToColleague } = progress;
  const seen = new Set([current?.id, ...passed.map(({ id }) => id)]);
  const unseen = queue.filter((id) => !seen.has(id));
  const left = now < leftToColleague.until ? unseen.filter((id) => leftToColleague.ids.includes(id)) : [];
  return [...unseen.filter((id) => !left.includes(id)), ...left.reverse()];
}

/** Whoever finds their case rated by a colleague leaves them the next few, so that the two draw apart. */
export function advance(
  progress: TriageProgress,
  outcome: Outcome,
  queue: string[],
  now: number,
): TriageProgress {
  const { current, passed } = progress;
  if (!current) return progress;
  const moved = { ...progress, current: null, passed: [...passed, { id: current.id, outcome }] };
  if (outcome !== 'met') return moved;
  const rest = upcoming({ ...moved, leftToColleague: TRIAGE_START.leftToColleague }, queue, now);
  const behind = progress.leftToColleague.ids.filter((id) => rest.includes(id));
  const ahead = rest.filter((id) => !behind.includes(id));
  const count = Math.min(MOST_LEFT_TO_COLLEAGUE, Math.ceil(ahead.length / 2));
  return {
    ...moved,
    leftToColleague: { ids: [...behind, ...ahead.slice(0, count)], until: now + LEFT_FOR_MS },
  };
}

export function goBack(progress: TriageProgress): TriageProgress {
  const last = progress.passed.at(-1);
  if (!last) return progress;
  return { ...progress, current: { id: last.id, revisited: true }, passed: progress.passed.slice(0, -1) };
}

export function withSkippedAgain(progress: TriageProgress): TriageProgress {
  return { ...progress, passed: progress.passed.filter(({ outcome }) => outcome !== 'skipped') };
}
