import { useMutation } from '@tanstack/react-query';
import type { CaseFilters } from '@vehicle-cases/domain';
import { format } from 'date-fns/format';
import { i18n } from '@/lib/i18n';
import { shareWorkbook } from '@/lib/spreadsheets/share-workbook';
import { api } from '../api';
import { serverNow } from '../api/clock';
import { errorText } from '../api/errors';
import { hideSnackbar, showFailure, showSnackbar } from '../common/snackbar';

export interface WorkbookExport {
  start: () => void;
  busy: boolean;
}

export function useCaseExport(filters: CaseFilters): WorkbookExport {
  return useExport('cases', () => api.spreadsheets.exportCases(filters));
}

export function useVehicleExport(): WorkbookExport {
  return useExport('vehicles', api.spreadsheets.exportVehicles);
}

function useExport(subject: 'cases' | 'vehicles', download: () => Promise<ArrayBuffer>): WorkbookExport {
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      showSnackbar(i18n.t('spreadsheets.exporting'));
      const bytes = await download();
      hideSnackbar();
      await shareWorkbook(
        bytes,
        `${i18n.t(`spreadsheets.fileName.${subject}`)}-${format(serverNow(), 'yyyy-MM-dd')}`,
      );
    },
    onError: (error) => showFailure(errorText(error)),
  });
  return { start: () => mutate(), busy: isPending };
}
