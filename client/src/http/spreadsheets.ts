import type { CaseFilters, ImportQuery, ImportResult } from '@vehicle-cases/domain';
import type { Transport } from './transport';

const FILE_TIMEOUT_MS = 180_000;

export interface SpreadsheetCalls {
  /** Sending the same file again changes nothing. On a phone, `file` is an expo-file-system `File`. */
  importVehicles(file: Blob, query?: ImportQuery): Promise<ImportResult>;
  exportVehicles(): Promise<ArrayBuffer>;
  exportCases(filters?: CaseFilters): Promise<ArrayBuffer>;
}

export function spreadsheetCalls(transport: Transport): SpreadsheetCalls {
  return {
    importVehicles(file, query) {
      const form = new FormData();
      form.append('file', file);
      return transport.json('POST', '/vehicles/import', { form, query, timeoutMs: FILE_TIMEOUT_MS });
    },
    exportVehicles: () => transport.bytes('/exports/vehicles.xlsx', FILE_TIMEOUT_MS),
    exportCases: (filters) => transport.bytes('/exports/cases.xlsx', FILE_TIMEOUT_MS, filters),
  };
}
