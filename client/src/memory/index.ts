import {
  can,
  caseActionSchema,
  caseQuerySchema,
  newReportSchema,
  overviewQuerySchema,
  refusal,
  takeNextSchema,
  type Permission,
} from '@vehicle-cases/domain';
import type { CaseCalls } from '../api/cases';
import { queryParameters } from '../http/transport';
import { act, fileReport, takeNext } from './commands';
import { findById, type MemoryFleet } from './fleet';
import { MemoryLink } from './link';
import { listCases, overview } from './queries';
import { accept, refuse } from './refuse';
import type { MemoryStore, Visit } from './store';
import { fullCase, visibleCase } from './views';

export interface MemoryCaseApi {
  link: MemoryLink;
  /** The case calls as this member makes them. */
  as(memberId: string): CaseCalls;
}

/** The case calls of `CaseApi` over maps, on a fixed fleet, by the same rules as the server. */
export function createMemoryCaseApi(fleet: MemoryFleet, clock: () => Date): MemoryCaseApi {
  const store: MemoryStore = { fleet, cases: new Map(), events: [], receipts: new Map() };
  const link = new MemoryLink();

  function as(memberId: string): CaseCalls {
    function call<Answer>(permission: Permission, work: (visit: Visit) => Answer): Promise<Answer> {
      return link.carry(() => {
        const member = findById(fleet.members, memberId);
        if (!member?.active) refuse(refusal('unauthenticated'));
        if (!can(member.role, permission)) refuse(refusal('forbidden'));
        return work({ ...store, actor: member, now: clock() });
      });
    }

    return {
      report: (report) =>
        call('report', (visit) => fullCase(visit, fileReport(visit, accept(newReportSchema, report)))),
      list: (filters, cursor) =>
        call('read_cases', (visit) =>
          listCases(visit, accept(caseQuerySchema, queryParameters({ ...filters, cursor }))),
        ),
      get: (id) => call('read_cases', (visit) => fullCase(visit, visibleCase(visit, id))),
      act: (id, action) =>
        call('comment', (visit) => fullCase(visit, act(visit, id, accept(caseActionSchema, action)))),
      takeNext: (request = {}) =>
        call('handle_cases', (visit) => {
          const taken = takeNext(visit, accept(takeNextSchema, request));
          return taken && fullCase(visit, taken);
        }),
      overview: (depot) =>
        call('handle_cases', (visit) =>
          overview(visit, accept(overviewQuerySchema, queryParameters({ depot })).depot),
        ),
    };
  }

  return { link, as };
}
