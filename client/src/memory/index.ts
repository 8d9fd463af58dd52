import {
  can,
  caseActionSchema,
  caseQuerySchema,
  newNoteSchema,
  newReportSchema,
  overviewQuerySchema,
  refusal,
  takeNextSchema,
  type Permission,
} from '@vehicle-cases/domain';
import type { CaseCalls } from '../api/cases';
import { queryParameters } from '../http/transport';
import { act, addNote, fileReport, takeNext } from './commands';
import { findById, type MemoryFleet } from './fleet';
import { MemoryLink } from './link';
import { listCases, overview } from './queries';
import { accept, refuse } from './refuse';
import type { MemoryStore, MemoryCall } from './store';
import { fullCase, visibleCase } from './views';

export interface MemoryCaseApi {
  link: MemoryLink;
  /** The case calls as this member makes them. */
  as(memberId: string): CaseCalls;
}

/** The case calls of `CaseApi` over maps, on a fixed fleet, by the same rules as the server. */
export function createMemoryCaseApi(fleet: MemoryFleet, clock: () => Date): MemoryCaseApi {
  const store: MemoryStore = { fleet, cases: new Map(), events: [], notes: [], receipts: new Map() };
  const link = new MemoryLink();

  function as(memberId: string): CaseCalls {
    function run<Answer>(permission: Permission, work: (call: MemoryCall) => Answer): Promise<Answer> {
      return link.carry(() => {
        const member = findById(fleet.members, memberId);
        if (!member?.active) refuse(refusal('unauthenticated'));
        if (!can(member.role, permission)) refuse(refusal('forbidden'));
        return work({ ...store, actor: member, now: clock() });
      });
    }

    return {
      report: (report) =>
        run('report', (call) => fullCase(call, fileReport(call, accept(newReportSchema, report)))),
      list: (filters, cursor) =>
        run('read_cases', (call) =>
          listCases(call, accept(caseQuerySchema, queryParameters({ ...filters, cursor }))),
        ),
      get: (id) => run('read_cases', (call) => fullCase(call, visibleCase(call, id))),
      act: (id, action) =>
        run('comment', (call) => fullCase(call, act(call, id, accept(caseActionSchema, action)))),
      addNote: (id, note) => run('handle_cases', (call) => addNote(call, id, accept(newNoteSchema, note))),
      takeNext: (request = {}) =>
        run('handle_cases', (call) => {
          const taken = takeNext(call, accept(takeNextSchema, request));
          return taken && fullCase(call, taken);
        }),
      overview: (depot) =>
        run('handle_cases', (call) =>
          overview(call, accept(overviewQuerySchema, queryParameters({ depot })).depot),
        ),
    };
  }

  return { link, as };
}
