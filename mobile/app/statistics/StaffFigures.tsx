import type { StatsQuery } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { FigureSection } from '@/components/statistics/FigureSection';
import { StaffTable } from '@/components/statistics/StaffTable';
import { useStaffFigures } from '@/store/statistics/queries';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { Loaded } from '../frame/Loaded';
import { levelFilters } from './selection';

export function StaffFigures({ query }: { query: StatsQuery }): ReactElement {
  const openList = useOpenCaseList();
  const open = (assignee: string): void => openList({ ...levelFilters(query), assignee, status: ['open'] });
  return (
    <FigureSection figure="staff">
      <Loaded figures query={useStaffFigures(query)} skeletonRows={2}>
        {({ items }) => <StaffTable rows={items} onOpen={open} />}
      </Loaded>
    </FigureSection>
  );
}
