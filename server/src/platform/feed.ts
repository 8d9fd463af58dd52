import { setTimeout as pause } from 'node:timers/promises';
import type { AlertNotice, CaseNotice } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { BaseLogger } from 'pino';
import type { Database, Db } from '../db/database';
import { runPrepared } from '../db/prepared';

const CHANNEL = 'vehicle_cases';
const RETRY_MS = 1000;
// Each send wakes every server, so a busy one gathers its notices.
const PAUSE_BETWEEN_SENDS_MS = 40;
// PostgreSQL takes a payload of under 8,000 bytes.
const PAYLOAD_BYTES = 7900;

/** Every subscriber on every server hears every notice, so each must filter on organisation and reporter. */
export type Notice =
  /** `reporter_id` is null for what only staff may hear of. */
  | ({ type: 'case'; org_id: string; reporter_id: string | null } & Required<CaseNotice>)
  /** A hold on this vehicle began, ended or moved. */
  | { type: 'vehicle'; org_id: string; id: string }
  | { type: 'session_ended'; token_hash: string }
  | { type: 'member_changed'; member_id: string }
  | { type: 'admin_change'; org_id: string }
  /** For the staff, and for the reporters who may have seen what was erased. */
  | { type: 'erasure'; org_id: string; reporter_id: string | null; for_everyone: boolean }
  | ({ type: 'alert'; member_id: string } & AlertNotice)
  | { type: 'alerts_read'; member_id: string }
  /** Notices may have been missed. */
  | { type: 'gap' };

/** Carries changes between servers, over LISTEN and NOTIFY. */
export class ChangeFeed {
  private readonly subscribers = new Set<(notice: Notice) => void>();
  private waiting: Notice[] = [];
  private sending: Promise<void> | null = null;
  private stopListening: (() => Promise<void>) | null = null;
  private closed = false;

  constructor(
    private readonly database: Database,
    private readonly log: Pick<BaseLogger, 'warn' | 'error'>,
  ) {}

  /** Call it after the commit: NOTIFY inside a writing transaction makes all writers commit one by one. */
  publish(notice: Notice): void {
    if (this.closed) return;
    this.waiting.push(notice);
    this.sending ??= this.sendWaiting();
  }

  /** For the worker, whose commits are few: these go out even if this server dies just after the commit. */
  publishWithCommit(db: Db, notices: Notice[]): void {
    db.enqueue(notify(notices));
  }

  /** Gives a function that ends the subscription. */
  subscribe(subscriber: (notice: Notice) => void): () => void {
    this.subscribers.add(subscriber);
    return () => this.subscribers.delete(subscriber);
  }

  async open(): Promise<void> {
    this.stopListening = await this.database.listen(CHANNEL, {
      onMessage: (payload) => this.receive(payload),
      onLost: () => {
        if (!this.closed) this.log.warn('the change feed lost its connection');
        this.later(() => this.reopen());
      },
    });
    if (this.closed) await this.stopListening();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.sending;
    await this.stopListening?.();
  }

  private reopen(): void {
    this.open().then(
      () => this.deliver({ type: 'gap' }),
      () => this.later(() => this.reopen()),
    );
  }

  /** What is published during one statement, or the pause after it, goes out together in the next. */
  private async sendWaiting(): Promise<void> {
    try {
      while (this.waiting.length > 0) {
        const statement = notify(this.waiting.splice(0));
        await this.database.withoutTransaction((db) => runPrepared(db, statement));
        await pause(PAUSE_BETWEEN_SENDS_MS);
      }
    } catch (error) {
      this.log.warn({ err: error }, 'changes could not be announced');
      this.waiting = [];
      this.later(() => this.publish({ type: 'gap' }));
    } finally {
      this.sending = null;
    }
  }

  private receive(payload: string): void {
    try {
      for (const notice of JSON.parse(payload) as Notice[]) this.deliver(notice);
    } catch (error) {
      this.log.error({ err: error }, 'a notice could not be read');
    }
  }

  private deliver(notice: Notice): void {
    for (const subscriber of this.subscribers) {
      try {
        subscriber(notice);
      } catch (error) {
        this.log.error({ err: error }, 'a notice could not be delivered');
      }
    }
  }

  private later(retry: () => void): void {
    setTimeout(() => this.closed || retry(), RETRY_MS).unref();
  }
}

function notify(notices: Notice[]): RawBuilder<unknown> {
  const lists: string[] = [];
  // A notice holds only ids, times and fixed words, so each character is one byte.
  for (const text of notices.map((notice) => JSON.stringify(notice))) {
    const fits = (lists.at(-1)?.length ?? Infinity) + text.length < PAYLOAD_BYTES;
    lists.push(fits ? `${lists.pop()},${text}` : text);
  }
  const payloads = lists.map((list) => `[${list}]`);
  return sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`;
}
