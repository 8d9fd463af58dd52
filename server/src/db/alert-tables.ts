import type { Alert, AlertTimer } from '@vehicle-cases/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AlertTables {
  /** `position` orders alerts that share a time. */
  alerts: Pick<Alert, 'id' | 'kind' | 'case_id' | 'outcome' | 'count' | 'created_at'> & {
    org_id: string;
    member_id: string;
    vehicle_id: string;
    read_at: string | null;
    position: GeneratedAlways<number>;
  };
  alert_timers: AlertTimer & {
    org_id: string;
    case_id: string;
    raised: Generated<boolean>;
    from_upgrade: Generated<boolean>;
  };
  mail_items: { alert_id: string; member_id: string; message_id: string | null; queued_at: string };
  /** The last three columns are about the mail that is being tried, if there is one. */
  mailboxes: {
    member_id: string;
    next_at: string;
    message_id: string | null;
    first_tried_at: string | null;
    failures: Generated<number>;
  };
}
