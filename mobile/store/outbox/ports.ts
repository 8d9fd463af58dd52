import type { CaseApi } from '@vehicle-cases/client';
import type { FullCase } from '@vehicle-cases/domain';
import type { Draft } from '../../lib/report/draft';
import type { KeyValueStorage } from '../../lib/storage/key-value';

export interface OutboxView {
  drafts: Draft[];
  /** The `client_id` of each draft that is on its way. */
  sending: string[];
}

/** All that the outbox needs from outside. */
export interface OutboxPorts {
  memberId: string;
  /** Bound to one session of that member, so that no change of user can redirect a draft on its way. */
  api: { cases: Pick<CaseApi['cases'], 'report'>; photos: Pick<CaseApi['photos'], 'upload'> };
  storage: KeyValueStorage;
  files: { read(name: string): Promise<Blob | null>; remove(name: string): Promise<void> };
  clock: {
    now(): number;
    /** Gives a function that cancels the call. */
    after(ms: number, call: () => void): () => void;
  };
  withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Whether nothing gets through. Asked before a report's first request, and after any failure. */
  isOffline(): Promise<boolean>;
  onChange(view: OutboxView): void;
  onFiled(filed: FullCase): void;
  onPhotoAdded(caseId: string): void;
}
