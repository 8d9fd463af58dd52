import { ApiRefusal } from '@vehicle-cases/client';
import { messageText, type CaseAction, type FullCase } from '@vehicle-cases/domain';
import { create } from 'zustand';
import type { BulkChoice, BulkPlan } from '@/lib/bulk/plan';
import { newId } from '@/lib/common/ids';
import { holdReload } from '@/lib/common/reload-holds';
import { currentLanguage } from '@/lib/i18n';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import { refreshOpenedRows } from '../admin/sources';
import { errorText } from '../api/errors';
import { actPastPhotos } from '../cases/actions';
import { refreshCases } from '../cases/cache';
import { onCacheWipe } from '../session';
import { withinRateLimit } from './rate-limit';

const STORAGE_KEY = 'bulk-run';

type StepCase = Pick<FullCase, 'id' | 'number' | 'registration' | 'fleet_number' | 'last_seq'>;

export type RunStep = StepCase &
  (
    | { state: 'unsent' | 'unanswered'; action: CaseAction }
    | { state: 'done' }
    | { state: 'refused'; reason: string }
  );

/** Each action is stored with its `client_id` before it is sent, so that a run can go on after a reload. */
export interface BulkRun {
  id: string;
  type: BulkChoice['type'];
  steps: RunStep[];
  unchanged: number;
  /** Whether cases beyond the limit were left for another run. */
  more: boolean;
}

interface RunState {
  run: BulkRun | null;
  activity: 'idle' | 'sending' | 'waiting' | 'stopping';
  /** Why sending stopped by itself. */
  failure: string | null;
}

const NO_RUN: RunState = { run: null, activity: 'idle', failure: null };

export const useBulkRun = create<RunState>(() => ({ ...NO_RUN, run: readJson(cacheStorage, STORAGE_KEY) }));

onCacheWipe(() => useBulkRun.setState(NO_RUN));

/** The reason goes only on the cases where something is recorded. */
export function startRun(plan: BulkPlan, options: Pick<BulkRun, 'type' | 'more'>, reason: string): void {
  if (useBulkRun.getState().run) return;
  const named = ({ id, number, registration, fleet_number, last_seq }: FullCase): StepCase => ({
    id,
    number,
    registration,
    fleet_number,
    last_seq,
  });
  const leftOut = plan.leftOut.map(({ item, reason }): RunStep => ({
    ...named(item),
    state: 'refused',
    reason: messageText(reason, currentLanguage()),
  }));
  const toSend = plan.steps.map(({ item, action, flags }): RunStep => ({
    ...named(item),
    state: 'unsent',
    action: { ...action, client_id: newId(), text: (flags.length > 0 && reason) || null },
  }));
  storeRun({ ...options, id: newId(), steps: [...leftOut, ...toSend], unchanged: plan.unchanged.length });
  void continueRun();
}

/** One case at a time, since each may count on the one before it having left the queue. */
export async function continueRun(): Promise<void> {
  const { run, activity } = useBulkRun.getState();
  if (!run || activity !== 'idle') return;
  const isCurrent = (): boolean => useBulkRun.getState().run?.id === run.id;
  useBulkRun.setState({ activity: 'sending', failure: null });
  let failure: string | null = null;
  const allowReload = holdReload();
  try {
    for (const step of run.steps) {
      if (!isCurrent() || useBulkRun.getState().activity === 'stopping') break;
      if ('action' in step) await sendStep(step, isCurrent);
    }
  } catch (error) {
    failure = errorText(error);
  }
  allowReload();
  if (!isCurrent()) return;
  useBulkRun.setState({ activity: 'idle', failure });
  void refreshCases();
  void refreshOpenedRows();
}

/** The case under way is finished first. */
export function stopRun(): void {
  if (useBulkRun.getState().activity !== 'idle') useBulkRun.setState({ activity: 'stopping' });
}

export function dismissRun(): void {
  cacheStorage.removeItem(STORAGE_KEY);
  useBulkRun.setState(NO_RUN);
}

async function sendStep(
  { action, ...step }: Extract<RunStep, { action: CaseAction }>,
  isCurrent: () => boolean,
): Promise<void> {
  function update(changed: RunStep): void {
    const { run } = useBulkRun.getState();
    if (run && isCurrent())
      storeRun({ ...run, steps: run.steps.map((other) => (other.id === step.id ? changed : other)) });
  }

  update({ ...step, action, state: 'unanswered' });
  try {
    // After a long wait the session may be someone else's.
    await withinRateLimit(async () => isCurrent() && actPastPhotos(step, action), showWaiting);
    update({ ...step, state: 'done' });
  } catch (error) {
    if (!(error instanceof ApiRefusal) || error.status >= 500) throw error;
    update({ ...step, state: 'refused', reason: error.message });
  }
}

function showWaiting(waiting: boolean): void {
  const { activity } = useBulkRun.getState();
  if (activity === (waiting ? 'sending' : 'waiting'))
    useBulkRun.setState({ activity: waiting ? 'waiting' : 'sending' });
}

function storeRun(run: BulkRun): void {
  writeJson(cacheStorage, STORAGE_KEY, run);
  useBulkRun.setState({ run });
}
