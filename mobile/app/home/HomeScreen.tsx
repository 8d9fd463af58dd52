import type { ReactElement } from 'react';
import { useCan } from '@/store/session';
import { ReporterHome } from './ReporterHome';
import { StaffHome } from './StaffHome';

export function HomeScreen(): ReactElement {
  return useCan('handle_cases') ? <StaffHome /> : <ReporterHome />;
}
