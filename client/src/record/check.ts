import {
  EVENT_TYPES,
  eventLeaf,
  firstBrokenLink,
  firstForgedNoteErasure,
  lastErasedSeq,
  leafHash,
  provesConsistency,
  provesInclusion,
  replay,
  saltedLeaf,
  type CaseProof,
  type Checkpoint,
  type FullCase,
  type Inclusion,
} from '@vehicle-cases/domain';
import type { CaseApi } from '../http/case-api';
import type { LedgerCalls } from '../http/ledger';
import { sha256, sha256OfHex } from './hash';

/** What a case's screen shows of its row. Its events must give the same. */
const SHOWN_FIELDS = [
  'number',
  'vehicle_id',
  'category_id',
  'depot_id',
  'reporter_id',
  'description',
  'location_text',
  'lat',
  'lng',
  'drivable',
  'odometer_km',
  'status',
  'severity',
  'assignee_id',
  'resolution_note',
  'reject_reason',
  'off_road_since',
  'duplicate_of',
  'main_case_outcome',
  'waiting_until',
  'photo_count',
  'reported_at',
  'created_at',
  'due_at',
  'closed_at',
  'last_seq',
  'fingerprint',
] as const;

export interface RecordQuestion {
  /** False for a reporter, who may not ask the ledger. */
  withLedger: boolean;
  /** The checkpoint that this device holds. */
  kept?: Checkpoint;
  /** A fingerprint or a checkpoint from paper or a mail. */
  printed?: string | Checkpoint;
}

type RecordFault =
  | { fault: 'event'; seq: number }
  | { fault: 'row' | 'note' | 'removed' | 'kept' | 'fingerprint' | 'checkpoint' | 'organisation' };

export interface SoundRecord {
  fault: null;
  events: number;
  /** Events and notes that are not in the ledger yet. */
  waiting: number;
  /** How many of its events the printed fingerprint or checkpoint covers. */
  covered: number | null;
  erasedSeq: number | null;
}

export type RecordVerdict = RecordFault | SoundRecord;

/** Whether the server can prove that its ledger still begins with what the earlier checkpoint stood for. */
export async function extendsCheckpoint(
  ledger: LedgerCalls,
  earlier: Checkpoint,
  later: Checkpoint,
): Promise<boolean> {
  if (earlier.size === 0) return earlier.root === sha256('');
  if (earlier.size >= later.size) return earlier.size === later.size && earlier.root === later.root;
  const { proof } = await ledger.consistency(earlier.size, later.size);
  return provesConsistency(proof, earlier, later, sha256OfHex);
}

/** Every hash is computed here, from the case as the server shows it. */
export async function checkRecord(
  { cases, ledger }: Pick<CaseApi, 'cases' | 'ledger'>,
  caseId: string,
  { withLedger, kept, printed }: RecordQuestion,
): Promise<RecordVerdict> {
  // In this order, the case has all that the proof names.
  const proof = withLedger ? await ledger.proof(caseId) : null;
  const item = await cases.get(caseId);
  const fault = chainFault(item) ?? (proof && ledgerFault(item, proof));
  if (fault) return fault;
  if (proof && kept && !(await extendsCheckpoint(ledger, kept, proof.checkpoint))) return { fault: 'kept' };

  let covered: number | null = null;
  if (typeof printed === 'string') {
    covered = item.events.findIndex(({ hash }) => hash === printed) + 1;
    if (covered === 0) return { fault: 'fingerprint' };
  } else if (printed && proof) {
    if (printed.org_id !== item.org_id) return { fault: 'organisation' };
    if (!(await extendsCheckpoint(ledger, printed, proof.checkpoint))) return { fault: 'checkpoint' };
    covered = proof.events.filter(({ position }) => position <= printed.size).length;
  }
  const events = item.events.length;
  const waiting = proof ? events + item.notes.length - proof.entries : 0;
  return { fault: null, events, waiting, covered, erasedSeq: lastErasedSeq(item.events) };
}

function chainFault(item: FullCase): RecordFault | null {
  const seq = firstBrokenLink(item.events, sha256);
  if (seq !== null) return { fault: 'event', seq };
  if (firstForgedNoteErasure(item.notes)) return { fault: 'note' };
  // What an event from a newer server does to the row is not known here.
  if (item.events.some(({ type }) => !EVENT_TYPES.includes(type))) return null;
  const state = replay(item.events);
  const isAsShown = SHOWN_FIELDS.every((field) => item[field] === state?.[field]);
  return isAsShown && item.photos.length === item.photo_count ? null : { fault: 'row' };
}

function ledgerFault(item: FullCase, { checkpoint, entries, events, notes }: CaseProof): RecordFault | null {
  function isIncluded(leaf: string, { position, proof }: Inclusion): boolean {
    const placed = { index: position - 1, hash: leafHash(leaf, sha256) };
    return provesInclusion(proof, placed, checkpoint, sha256OfHex);
  }
  function isNoteIncluded(inclusion: CaseProof['notes'][number]): boolean {
    const note = item.notes.find(({ id }) => id === inclusion.id);
    if (!note) return false;
    const { hash } = JSON.parse(inclusion.leaf) as { hash: string };
    const salt = note.erased ? null : inclusion.salt;
    return isIncluded(saltedLeaf('note', { ...note, salt, hash }, sha256), inclusion);
  }
  const altered = events.findIndex((inclusion, place) => {
    const event = item.events[place];
    // Else an event that was entered anew would be counted among those that a checkpoint covers.
    const isInOrder = inclusion.position < (events[place + 1]?.position ?? Infinity);
    return !event || !isInOrder || !isIncluded(eventLeaf(event), inclusion);
  });
  if (altered !== -1) return { fault: 'event', seq: altered + 1 };
  if (!notes.every(isNoteIncluded)) return { fault: 'note' };
  return entries === events.length + notes.length ? null : { fault: 'removed' };
}
