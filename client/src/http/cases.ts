import type { CaseCalls } from '../api/cases';
import { path, type Transport } from './transport';

export function caseCalls(transport: Transport): CaseCalls {
  return {
    report: (report) => transport.json('POST', '/cases', { json: report }),
    list: (filters, cursor) => transport.json('GET', '/cases', { query: { ...filters, cursor } }),
    get: (id) => transport.json('GET', path`/cases/${id}`),
    act: (id, action) => transport.json('POST', path`/cases/${id}/actions`, { json: action }),
    addNote: (id, note) => transport.json('POST', path`/cases/${id}/notes`, { json: note }),
    takeNext: (request = {}) => transport.json('POST', '/cases/take-next', { json: request }),
    overview: (depot) => transport.json('GET', '/overview', { query: { depot } }),
  };
}
