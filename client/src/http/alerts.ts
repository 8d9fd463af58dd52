import type { AlertPage } from '@vehicle-cases/domain';
import type { Transport } from './transport';

export interface AlertCalls {
  list(cursor?: string): Promise<AlertPage>;
  /** One case's alerts, or all. */
  markRead(caseId?: string): Promise<null>;
}

export function alertCalls(transport: Transport): AlertCalls {
  return {
    list: (cursor) => transport.json('GET', '/alerts', { query: { cursor } }),
    markRead: (case_id) => transport.json('POST', '/alerts/read', { json: { case_id } }),
  };
}
