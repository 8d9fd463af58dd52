import type {
  ActionRequest,
  CaseFilters,
  CaseRow,
  FullCase,
  NamedNote,
  NewReport,
  NoteRequest,
  Overview,
  Page,
  TakeNextRequest,
} from '@vehicle-cases/domain';

/** The case calls, which both the HTTP and the in-memory version answer. */
export interface CaseCalls {
  report(report: NewReport): Promise<FullCase>;
  list(filters?: CaseFilters, cursor?: string | null): Promise<Page<CaseRow>>;
  get(id: string): Promise<FullCase>;
  act(id: string, action: ActionRequest): Promise<FullCase>;
  addNote(id: string, note: NoteRequest): Promise<NamedNote>;
  /** Null when no case is waiting. */
  takeNext(request?: TakeNextRequest): Promise<FullCase | null>;
  overview(depotId?: string | null): Promise<Overview>;
}
