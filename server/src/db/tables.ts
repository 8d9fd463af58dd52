import type {
  AdminLogEntry,
  AdminSubject,
  CaseEvent,
  CaseNote,
  CaseState,
  Category,
  Depot,
  Device,
  EntryKind,
  Invite,
  Language,
  Member,
  MemberRow,
  Organisation,
  Photo,
  Severity,
  SlaHours,
  Vehicle,
} from '@vehicle-cases/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { AlertTables } from './alert-tables';
import type { ErasureTables } from './erasure-tables';
import type { LedgerTables, SaltColumns } from './ledger-tables';

/** Times are read and written as ISO strings. Ids and times come from the server process, never from defaults. */
export interface Tables extends AlertTables, ErasureTables, LedgerTables {
  organisations: Omit<Organisation, 'email_domains'> & { email_domains: Generated<string[]> };
  sla_settings: SlaHours & { org_id: string; opening_hours_for: Generated<Severity[]> };
  depots: Depot;
  /** `search_key` is its `vehicleSearchKey`. */
  vehicles: Vehicle & { search_key: string };
  categories: Category;
  members: Omit<Member, 'user_id'> & {
    user_id: string | null;
    erased: Generated<NonNullable<MemberRow['erased']> | null>;
    last_used_at: Generated<string | null>;
    language: Generated<Language | null>;
    email_alerts: Generated<boolean>;
    is_key: Generated<boolean>;
    /** Sign-ins with a lower `sign_in_number` cannot switch to this membership. */
    signed_out_at_number: Generated<number>;
  };
  api_keys: { member_id: string; org_id: string; token_hash: string; created_by: string; created_at: string };
  invites: Invite & {
    created_by: string | null;
    created_at: string;
    mail_language: Language | null;
    mail_due_at: string | null;
  };
  /** `seq` orders entries that share a time. */
  admin_log: Omit<AdminLogEntry, 'actor_name' | 'actor_name_then' | 'subject_name_now' | 'depot_names_then'> &
    SaltColumns & { org_id: string; seq: GeneratedAlways<number>; subject_id: string | null };
  /** `row_key` is the id, or an invite's code, of what the call with this `client_id` created. */
  admin_receipts: {
    org_id: string;
    member_id: string;
    client_id: string;
    subject: AdminSubject;
    row_key: string;
  };

  users: {
    id: string;
    issuer: string;
    subject: string;
    email: string;
    name: string;
    hosted_domain: string | null;
    created_at: string;
  };
  sessions: {
    id: string;
    token_hash: string;
    user_id: string;
    org_id: string | null;
    member_id: string | null;
    created_at: string;
    last_used_at: string;
    expires_at: string;
    /** These three are the sign-in's, and pass to a session that is switched to. */
    device: Device;
    sign_in_number: Generated<number>;
    signed_in_at: string;
  };
  deactivated_sessions: { token_hash: string; member_id: string; last_used_at: string };
  sign_in_attempts: {
    id: string;
    return_url: string;
    state: string | null;
    code_challenge: string;
    code_hash: string | null;
    expires_at: string;
  };
  used_id_tokens: { token_hash: string; expires_at: string };
  invite_failures: { account_hash: string; failed_at: string; counts_for_server: boolean };

  cases: CaseState & {
    /** The `priorityRank` of the case. */
    priority: GeneratedAlways<number>;
    /** Its deadline, or `NO_DEADLINE`. */
    due_order: GeneratedAlways<string>;
    /** The `trigramBits` of its folded description. */
    trigram_bits: string;
  };
  case_counters: { org_id: string; last_number: number; last_created_at: string | null };
  /** `folded` is the `foldText` of the description. */
  case_texts: { org_id: string; number: number; reporter_id: string; folded: string };
  case_events: CaseEvent;
  case_notes: CaseNote &
    SaltColumns & { erases: string | null; client_id: string | null; seq: GeneratedAlways<number> };
  /** What the worker has yet to handle: an event by `case_id` and `seq`, and anything else by `entry_id`. */
  pending_entries: {
    org_id: string;
    id: GeneratedAlways<number>;
    kind: EntryKind | 'staff_left';
    case_id: string | null;
    seq: number | null;
    entry_id: string | null;
    /** On `staff_left`, which is no part of the record: who deactivated or demoted the member. */
    actor_id: string | null;
    queued_at: Generated<string>;
  };
  action_receipts: {
    org_id: string;
    member_id: string;
    client_id: string;
    key_hash: string;
    case_id: string;
  };
  photos: Photo & { org_id: string; client_id: string };
  /** One row, made by the first migration. */
  photo_store: { marker: string; claimed: boolean };
}
