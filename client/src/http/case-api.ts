import type {
  CaseExport,
  ErasureRequest,
  FullCase,
  Fairness,
  Health,
  HistoryQuery,
  VehicleHistory,
  StaffFigures,
  Stats,
  StatsQuery,
} from '@vehicle-cases/domain';
import type { CaseCalls } from '../api/cases';
import { adminCalls, type AdminCalls } from './admin';
import { alertCalls, type AlertCalls } from './alerts';
import { authCalls, type AuthCalls } from './auth';
import { caseCalls } from './cases';
import { followCases, type Follower } from './follow';
import { ledgerCalls, type LedgerCalls } from './ledger';
import { photoCalls, type PhotoCalls } from './photos';
import { spreadsheetCalls, type SpreadsheetCalls } from './spreadsheets';
import { readStream } from './stream';
import { path, Transport, type HttpOptions } from './transport';

/** Every call to the backend, in parts by feature. */
export interface CaseApi extends AdminCalls {
  alerts: AlertCalls;
  auth: AuthCalls;
  cases: CaseCalls;
  ledger: LedgerCalls;
  photos: PhotoCalls;
  spreadsheets: SpreadsheetCalls;
  statistics: {
    figures(query?: StatsQuery): Promise<Stats>;
    fairness(query?: StatsQuery): Promise<Fairness>;
    staff(query?: StatsQuery): Promise<StaffFigures>;
  };
  exportCase(id: string): Promise<CaseExport>;
  vehicleHistory(id: string, query: HistoryQuery): Promise<VehicleHistory>;
  erase(caseId: string, request: ErasureRequest): Promise<FullCase>;
  health(): Promise<Health>;
  /** Follows changes until the function that it gives is called. */
  follow(follower: Follower): () => void;
}

export function createHttpCaseApi(options: HttpOptions): CaseApi {
  const transport = new Transport(options);
  return {
    ...adminCalls(transport),
    alerts: alertCalls(transport),
    auth: authCalls(transport),
    cases: caseCalls(transport),
    ledger: ledgerCalls(transport),
    photos: photoCalls(transport),
    spreadsheets: spreadsheetCalls(transport),
    statistics: {
      figures: (query) => transport.json('GET', '/stats', { query }),
      fairness: (query) => transport.json('GET', '/stats/fairness', { query }),
      staff: (query) => transport.json('GET', '/stats/staff', { query }),
    },
    exportCase: (id) => transport.json('GET', path`/cases/${id}/export`),
    vehicleHistory: (id, query) => transport.json('GET', path`/vehicles/${id}/history`, { query }),
    erase: (id, json) => transport.json('POST', path`/cases/${id}/erase`, { json }),
    health: () => transport.json('GET', '/health'),
    follow: (follower) => followCases((listener, stop) => readStream(transport, listener, stop), follower),
  };
}
