import type { CaseApi } from '@vehicle-cases/client';
import type { FullCase } from '@vehicle-cases/domain';
import type { Draft } from '../../lib/report/draft';
import type { TextStorage } from '../../lib/report/stored';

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
  storage: TextStorage;
  files: { read(name: string): Promise<Blob | null>; remove(name: string): Promise<void> };
  clock: {
    now(): number;
    /** Gives a function that cancels the call. */
    after(ms: number, call: () => void): () => void;
  };
  inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Whether the device itself has no network. A server that is down does not count. */
  isOffline(): Promise<boolean>;
  onChange(view: OutboxView): void;
  onFiled(filed: FullCase): void;
  onPhotoAdded(caseId: string): void;
}
