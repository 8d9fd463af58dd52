import { StackActions, useNavigation } from '@react-navigation/native';
import type { CaseFilters } from '@vehicle-cases/domain';
import { toParams } from '@/lib/cases/filter-params';

/** Opens the cases that match exactly these filters, at an address that holds them. */
export function useOpenCaseList(): (filters: CaseFilters) => void {
  const navigation = useNavigation();
  return (filters) => navigation.dispatch(StackActions.push('FilteredCases', toParams(filters)));
}
