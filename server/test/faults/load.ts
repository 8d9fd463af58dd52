import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiRefusal, ApiUnreachable, type CaseApi } from '@vehicle-cases/client';
import type { ActionRequest, FullCase, NewReport } from '@vehicle-cases/domain';
import { expect } from 'vitest';
import { draftFor, photoFile } from '../commands/fleet';

const CLIENTS = 8;
const MOST_ATTEMPTS = 2000;
const STORY = [
  'created',
  'photo_added',
  'severity_set',
  'assigned',
  'status_changed',
  'comment',
  'status_changed',
];

/** Clients that each take case after case from report to resolution, and send again whatever got no answer. */
export class Load {
  /** Each case as its last answer gave it. */
  readonly finished: FullCase[] = [];
  retries = 0;
  private readonly photoIds = new Map<string, string>();
  private stopping = false;
  private readonly clients: Promise<unknown>;

  static async start(api: CaseApi): Promise<Load> {
    return new Load(api, await draftFor(api), await photoFile());
  }

  private constructor(
    private readonly api: CaseApi,
    private readonly draft: NewReport,
    private readonly file: Blob,
  ) {
    this.clients = Promise.all(Array.from({ length: CLIENTS }, () => this.keepWorking()));
  }

  /** Resolves once more cases have been finished, and fails as soon as a client does. */
  async progress(): Promise<void> {
    const goal = this.finished.length + CLIENTS;
    while (this.finished.length < goal) await Promise.race([sleep(10), this.clients]);
  }

  /** Lets the clients finish, then expects all that was acknowledged to be there exactly once. */
  async expectNothingLostOrDoubled(): Promise<void> {
    this.stopping = true;
    await this.clients;
    const numbers = this.finished.map(({ number }) => number).sort((a, b) => a - b);
    expect(numbers).toEqual(numbers.map((_, place) => place + 1));
    expect((await this.api.cases.list({ status: ['open'] })).items).toEqual([]);
    for (const { id, fingerprint } of this.finished) {
      const stored = await this.api.cases.get(id);
      expect(stored).toMatchObject({ fingerprint, photos: [{ id: this.photoIds.get(id) }] });
      expect(stored.events.map(({ type }) => type)).toEqual(STORY);
    }
  }

  /** What `verify-audit` should print. */
  auditLine(): string {
    const count = this.finished.length;
    return `Checked ${count} cases, ${count * STORY.length} events and ${count} photos. The record is sound.\n`;
  }

  private async keepWorking(): Promise<void> {
    while (!this.stopping) this.finished.push(await this.workOneCase());
  }

  private async workOneCase(): Promise<FullCase> {
    const { cases, photos } = this.api;
    const { id } = await this.insist((client_id) => cases.report({ ...this.draft, client_id }));
    this.photoIds.set(id, (await this.insist((clientId) => photos.upload(id, clientId, this.file))).id);
    let seen = await this.insist(() => cases.get(id));
    for (const step of [
      { type: 'set_severity', to: 'high' },
      { type: 'take' },
      { type: 'comment', text: 'Pads are worn' },
      { type: 'resolve', text: 'Pads replaced' },
    ] as const) {
      const action: ActionRequest = { ...step, expected_updated_at: seen.updated_at };
      seen = await this.insist((client_id) => cases.act(id, { ...action, client_id }));
    }
    return seen;
  }

  private async insist<Answer>(call: (clientId: string) => Promise<Answer>): Promise<Answer> {
    const clientId = randomUUID();
    for (let attempt = 1; ; attempt++) {
      try {
        return await call(clientId);
      } catch (error) {
        const passing =
          error instanceof ApiUnreachable || (error instanceof ApiRefusal && error.status === 503);
        if (!passing || attempt === MOST_ATTEMPTS) throw error;
        this.retries += 1;
        await sleep(50);
      }
    }
  }
}
