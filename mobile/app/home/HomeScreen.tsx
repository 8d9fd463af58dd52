import type { ReactElement } from 'react';
import { useVehicles } from '@/store/pickers';
import { useCan } from '@/store/session';
import { ReporterHome } from './ReporterHome';
import { SetUpHome } from './SetUpHome';
import { StaffHome } from './StaffHome';

export function HomeScreen(): ReactElement {
  const handles = useCan('handle_cases');
  const administers = useCan('administer');
  const { data: vehicles } = useVehicles();
  if (administers && vehicles?.length === 0) return <SetUpHome />;
  return handles ? <StaffHome /> : <ReporterHome />;
}
