import { useTranslation } from 'react-i18next';
import type { FilterOptions } from '@/components/cases/filter-options';
import { namedOption, vehicleOption } from '@/components/common/fleet-options';
import { useCategories, useDepots, useStaff, useVehicles } from '@/store/pickers';
import { useCan, useMembership } from '@/store/session';

/** Deactivated depots, vehicles and categories are offered too, since their cases remain. */
export function useFilterOptions(): FilterOptions {
  const { t } = useTranslation();
  const ownId = useMembership().id;
  const isStaff = useCan('handle_cases');
  const { data: depots = [] } = useDepots();
  const { data: vehicles = [] } = useVehicles();
  const { data: categories = [] } = useCategories();
  const { data: staff = [] } = useStaff();
  const colleagues = staff
    .filter(({ id }) => id !== ownId)
    .map(({ id, display_name }) => ({ value: id, label: display_name }));
  return {
    depot: depots.map(namedOption),
    vehicle: vehicles.map(vehicleOption),
    category: categories.map(({ id, kind, name }) => ({
      value: id,
      label: `${t(`common.kind.${kind}`)} · ${name}`,
    })),
    assignee: isStaff ? [{ value: 'me', label: t('cases.filter.me') }, ...colleagues] : undefined,
  };
}
