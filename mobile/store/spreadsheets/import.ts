import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ImportQuery, ImportResult } from '@vehicle-cases/domain';
import type { PickedFile } from '@/lib/spreadsheets/picked-file';
import { adminKeys } from '../admin/sources';
import { api } from '../api';
import { refreshPicker } from '../common/pickers';
import { queryClient } from '../query/query-client';

/** The id tells two picks of one file apart, since it may have been mended between them. */
export type ImportFile = PickedFile & { id: string };

export function useImportPreview(file: ImportFile, options: ImportQuery): UseQueryResult<ImportResult> {
  return useQuery({
    queryKey: ['import-preview', file.id, options],
    queryFn: () => api.spreadsheets.importVehicles(file.content, { ...options, preview: true }),
    placeholderData: keepPreviousData,
    // Each read uploads the file.
    staleTime: 'static',
    retry: false,
    gcTime: 0,
  });
}

/** The lists are read again after a failure too, since an import whose answer was lost may have been made. */
export function useImport(file: ImportFile): UseMutationResult<ImportResult, Error, ImportQuery> {
  return useMutation({
    mutationFn: (options) => api.spreadsheets.importVehicles(file.content, options),
    onSettled() {
      for (const name of ['depots', 'vehicles'] as const) {
        void refreshPicker(name);
        void queryClient.invalidateQueries({ queryKey: adminKeys.lists(name) });
      }
    },
  });
}
