import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseSummary } from '@/components/cases/CaseSummary';
import { Columns } from '@/components/common/Columns';
import { Skeleton } from '@/components/common/Skeleton';
import { vehicleLabel } from '@/lib/vehicles/name';
import { listedRow } from '@/store/cases/listed-row';
import { ScreenFrame } from '../frame/ScreenFrame';
import { RowVehicleState } from '../vehicles/CaseVehicle';

/** The top of a case, from its row in a list, while the whole of it is on its way. It offers no action. */
export function CasePreview({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const row = listedRow(id);
  if (!row) {
    return (
      <ScreenFrame title={t('handling.untitled')}>
        <Skeleton />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t('handling.title', { number: row.number })}
      subtitle={vehicleLabel(row)}
      layout="columns"
    >
      <Columns
        first={
          <>
            <RowVehicleState row={row} hasHeld={!row.drivable} />
            <CaseSummary item={row} />
            <Skeleton rows={1} />
          </>
        }
        second={null}
      />
    </ScreenFrame>
  );
}
