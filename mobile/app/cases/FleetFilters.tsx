import { isActiveStaff } from '@vehicle-cases/domain';
import type { ComponentProps, ReactElement } from 'react';
import { ActiveFilters } from '@/components/cases/ActiveFilters';
import { FilterFields, type FilterOptions } from '@/components/cases/FilterFields';
import { depotOption, vehicleOption } from '@/components/common/options';
import { useTranslation } from '@/lib/i18n';
import { useAssignees, useCategories, useDepots, useVehicles } from '@/store/common/pickers';
import { useCan, useMembership } from '@/store/session';

type ChipsProps = Omit<ComponentProps<typeof ActiveFilters>, 'options'>;

const NO_OPTIONS: FilterOptions = { depot: [], vehicle: [], category: [], assignee: undefined };

export function FleetFilterFields(props: Omit<ComponentProps<typeof FilterFields>, 'options'>): ReactElement {
  return <FilterFields {...props} options={useFilterOptions()} />;
}

/** The fleet's lists are long, so a list of cases reads them only when a chip needs a name from them. */
export function FleetFilterChips(props: ChipsProps): ReactElement {
  const needsNames = Object.entries(props.filters).some(([by, id]) => by in NO_OPTIONS && id !== undefined);
  return needsNames ? <NamedChips {...props} /> : <ActiveFilters {...props} options={NO_OPTIONS} />;
}

function NamedChips(props: ChipsProps): ReactElement {
  return <ActiveFilters {...props} options={useFilterOptions()} />;
}

/** Former staff and deactivated depots, vehicles and categories are offered too, since their cases remain. */
function useFilterOptions(): FilterOptions {
  const { t } = useTranslation();
  const ownId = useMembership().id;
  const isStaff = useCan('handle_cases');
  const { data: depots = [] } = useDepots();
  const { data: vehicles = [] } = useVehicles();
  const { data: categories = [] } = useCategories();
  const { data: staff = [] } = useAssignees();
  const others = staff.filter(({ id }) => id !== ownId);
  const colleagues = [
    ...others.filter(isActiveStaff).map(({ id, display_name }) => ({ value: id, label: display_name })),
    ...others
      .filter((member) => !isActiveStaff(member))
      .map(({ id, display_name: name }) => ({ value: id, label: t('cases.filter.formerStaff', { name }) })),
  ];
  return {
    depot: depots.map((depot) => depotOption(depot, t)),
    vehicle: vehicles.map(vehicleOption),
    category: categories.map(({ id, kind, name }) => ({
      value: id,
      label: `${t(`common.kind.${kind}`)} · ${name}`,
    })),
    assignee: isStaff ? [{ value: 'me', label: t('cases.filter.me') }, ...colleagues] : undefined,
  };
}
