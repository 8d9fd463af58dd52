import { OPEN_STATUSES } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { CountTile, TileRow } from '@/components/common/CountTile';
import { useMarks } from '@/lib/marks';
import { useDepotFilter } from '@/store/cases/depot-filter';
import { useOverview } from '@/store/cases/overview';
import { useOpenCaseList } from '../cases/use-open-case-list';

export function QueueCounts(): ReactElement {
  const marks = useMarks();
  const openList = useOpenCaseList();
  const { depotId } = useDepotFilter();
  const { data } = useOverview(depotId);
  return (
    <TileRow>
      {OPEN_STATUSES.map((status) => (
        <CountTile
          key={status}
          {...marks.status(status)}
          count={data?.counts[status] ?? null}
          onPress={() => openList({ status: [status], depot: depotId ?? undefined })}
        />
      ))}
    </TileRow>
  );
}
