import { fork, type ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { sql } from 'kysely';
import {
  CASES_PER_BATCH,
  type BatchChecker,
  type BatchFindings,
  type CaseBatch,
} from '../audit/case-batches';
import type { Db } from '../db/database';
import { nodeProgram } from '../platform/node-program';

const MAX_PROCESSES = 4;

export type Answer = { findings: BatchFindings } | { failure: string };

/** Hashing keeps a core busy, so batches are checked by several processes, which all read the snapshot of `db`. */
export async function withAuditProcesses<T>(
  db: Db,
  work: (checkers: BatchChecker[]) => Promise<T>,
): Promise<T> {
  const { rows } = await sql<{ snapshot: string; largest: number | null }>`
    select pg_export_snapshot() as snapshot, max(last_number) as largest from case_counters`.execute(db);
  const { snapshot, largest } = rows[0]!;
  const batches = Math.ceil(Math.max(1, largest ?? 0) / CASES_PER_BATCH);
  const { path, execArgv } = nodeProgram('audit-process', import.meta.url);
  const children = Array.from({ length: Math.min(batches, availableParallelism(), MAX_PROCESSES) }, () =>
    fork(path, [snapshot], { execArgv }),
  );
  return work(children.map(checkerOf)).finally(() => children.forEach((child) => child.kill()));
}

function checkerOf(child: ChildProcess): BatchChecker {
  let answer: (answer: Answer) => void = () => undefined;
  let failure: Answer | undefined;
  const fail = (text: string): void => answer((failure ??= { failure: text }));
  child.on('message', (message: Answer) => ('failure' in message ? fail(message.failure) : answer(message)));
  child.on('error', ({ message }) => fail(message));
  child.on('close', (code, signal) => fail(`A process that checks cases ended early (${signal ?? code}).`));

  return async (batch: CaseBatch) => {
    const result =
      failure ??
      (await new Promise<Answer>((resolve) => {
        answer = resolve;
        child.send(batch);
      }));
    if ('failure' in result) throw new Error(result.failure);
    return result.findings;
  };
}
