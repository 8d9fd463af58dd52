import { ApiRefusal } from '@vehicle-cases/client';
import { canSend, canWithdraw, DRAFT_VERSION, type Draft, type NewDraft } from '../../lib/report/draft';
import { DraftRepository } from './draft-repository';
import { DraftUploader } from './draft-uploader';
import type { OutboxPorts } from './ports';
import { afterFailure, waitLeft } from './retry';

// Keeps a storage that refuses every write from turning retries into a busy loop.
const SHORTEST_PAUSE_MS = 1000;

/** Gets one member's reports to the server, each once and with all its photos, for as long as one session lasts. */
export class Outbox {
  private readonly ports: OutboxPorts;
  private readonly repository: DraftRepository;
  private readonly uploader: DraftUploader;
  private readonly sending = new Set<string>();
  /** Drafts whose author has asked for a try outside the schedule. */
  private readonly requested = new Set<string>();
  private cancelTimer = (): void => undefined;
  private stopped = false;

  constructor(ports: OutboxPorts) {
    this.ports = ports;
    this.repository = new DraftRepository(ports.storage, ports.memberId);
    this.uploader = new DraftUploader({
      ...ports,
      repository: this.repository,
      isStopped: () => this.stopped,
      onProgress: () => this.refresh(),
    });
  }

  /** Saves the draft before returning, or throws. The promise gives the case's id if the first try files it. */
  submit({ photos, ...report }: NewDraft): Promise<string | null> {
    if (!this.repository.find(report.client_id)) {
      this.repository.put({
        ...report,
        version: DRAFT_VERSION,
        photos: photos.map((photo) => ({ ...photo, problem: null })),
        filed: null,
        refused: false,
        may_have_arrived: false,
        attempts: 0,
        due_at: this.ports.clock.now(),
        last_error: null,
      });
    }
    return this.send(report.client_id);
  }

  /** The link or the server may have come back meanwhile, so only a draft between two tries keeps its time. */
  start(): void {
    for (const { client_id, attempts, last_error, due_at } of this.repository.all()) {
      const awaitedLink = attempts === 0 && last_error === null;
      if (awaitedLink || due_at === null) this.repository.change(client_id, () => ({ due_at: 0 }));
    }
    this.sendDue();
  }

  /** Sends what the stored times say is due. */
  sendDue(): void {
    for (const draft of this.repository.all()) if (this.isDue(draft)) void this.send(draft.client_id);
    this.refresh();
  }

  /** Sends every draft without waiting for its time, as on reconnecting. */
  sendAll(): void {
    for (const draft of this.repository.all().filter(canSend)) {
      this.repository.put({ ...draft, due_at: this.ports.clock.now() });
    }
    this.sendDue();
  }

  /** One extra try, which leaves the automatic ones as they were. */
  sendNow(id: string): void {
    this.requested.add(id);
    this.sendDue();
  }

  /** Hands a draft over and forgets it, unless the server may have it already. */
  withdraw(id: string, takeOver: (draft: Draft) => void): void {
    const draft = this.repository.find(id);
    if (!draft || !canWithdraw(draft)) return;
    takeOver(draft);
    this.repository.remove(id);
    this.refresh();
  }

  discard(id: string): void {
    this.withdraw(id, ({ photos }) => photos.forEach((photo) => void this.uploader.removeFile(photo)));
  }

  /** Gives up a refused or missing photo, and nothing else of its draft. */
  dropPhoto(id: string, photoId: string): void {
    const photo = this.repository.find(id)?.photos.find((each) => each.id === photoId);
    if (photo?.problem) void this.uploader.forgetPhoto(id, photo);
    this.refresh();
  }

  /** A request already on its way ends under its own session. Nothing follows it. */
  stop(): void {
    this.stopped = true;
    this.cancelTimer();
  }

  // Reports and photos queue apart, so that a slow upload never holds up a new report.
  private async send(id: string): Promise<string | null> {
    if (this.sending.has(id)) return null;
    this.sending.add(id);
    this.refresh();
    const caseId = await this.attempt('reports', id, (draft) => this.fileReport(draft));
    const rest =
      caseId === null ? null : this.attempt('photos', id, (draft) => this.uploader.sendPhotos(draft, caseId));
    void Promise.resolve(rest).then(() => {
      this.sending.delete(id);
      this.requested.delete(id);
      this.refresh();
    });
    return caseId;
  }

  // A failed request may still have arrived. So none is made while offline, and the draft can still be changed.
  private async fileReport(draft: Draft): Promise<string | null> {
    if (draft.may_have_arrived) return this.uploader.fileReport(draft);
    if (await this.ports.isOffline()) return this.postpone(draft, null, true);
    const current = this.repository.find(draft.client_id);
    if (!current || this.stopped) return null;
    this.repository.put({ ...current, may_have_arrived: true });
    this.refresh();
    return this.uploader.fileReport(current);
  }

  private attempt<Result>(
    queue: string,
    id: string,
    work: (draft: Draft) => Promise<Result>,
  ): Promise<Result | null> {
    const result = this.ports.withLock(`outbox.${this.ports.memberId}.${queue}`, async () => {
      // Another tab may have sent or postponed it while this one waited for the lock.
      const draft = this.repository.find(id);
      if (!draft || !this.isDue(draft)) return null;
      return work(draft).catch((error: unknown) => this.handleFailure(draft, error));
    });
    // Only a failing storage rejects here. The draft is then as it was, and is tried again.
    return result.catch(() => null);
  }

  private async handleFailure(tried: Draft, error: unknown): Promise<null> {
    if (error instanceof ApiRefusal && error.status === 401) this.stop();
    if (this.stopped) return null;
    return this.postpone(tried, error, await this.ports.isOffline());
  }

  private postpone(tried: Draft, error: unknown, offline: boolean): null {
    this.repository.change(tried.client_id, (draft) => {
      // A reconnection during the try has made it due again, and this failure was the old link's.
      if (draft.due_at !== tried.due_at) return {};
      const next = afterFailure(draft, error, this.ports.clock.now(), offline);
      const keepsSchedule = this.requested.has(draft.client_id) && draft.due_at !== null;
      return keepsSchedule ? { last_error: next.last_error } : next;
    });
    return null;
  }

  private isDue(draft: Draft): boolean {
    if (this.stopped || !canSend(draft)) return false;
    return this.requested.has(draft.client_id) || waitLeft(draft, this.ports.clock.now()) === 0;
  }

  /** Shows the drafts as they now are, and sets the timer for the next one due. */
  private refresh(): void {
    if (this.stopped) return;
    const { clock, onChange } = this.ports;
    const drafts = this.repository.all();
    const idle = drafts.filter(({ client_id }) => !this.sending.has(client_id));
    const wait = Math.min(...idle.map((draft) => waitLeft(draft, clock.now())));
    this.cancelTimer();
    if (wait < Infinity) this.cancelTimer = clock.after(wait || SHORTEST_PAUSE_MS, () => this.sendDue());
    onChange({ drafts, sending: [...this.sending] });
  }
}
