import { SEVERITIES, SORTS, type CaseFilters, type Flag, type Status } from '@vehicle-cases/domain';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Choices } from '@/components/common/Choices';
import { Chooser } from '@/components/common/Chooser';
import { DateField } from '@/components/common/DateField';
import type { Option } from '@/components/common/options';
import { Select } from '@/components/common/Select';
import { chosenStatuses, toggled, withDate, withStatusToggled } from '@/lib/cases/filters';
import { useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  filters: CaseFilters;
  options: FilterOptions;
  statuses: readonly Status[];
  flags: readonly Flag[];
  onChange: (filters: CaseFilters) => void;
}

export function FilterFields({ filters, options, statuses, flags, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const { date = 'created' } = filters;
  const change = (part: CaseFilters): void => onChange({ ...filters, ...part });
  const all = t('common.all');
  const select = (by: 'depot' | 'category' | 'assignee'): ReactNode =>
    options[by] && (
      <Select
        label={t(`cases.filter.${by}`)}
        placeholder={all}
        options={options[by]}
        value={filters[by] ?? null}
        onChange={(id) => change({ [by]: id ?? undefined })}
      />
    );
  const dateField = (end: 'from' | 'to'): ReactNode => (
    <DateField
      label={t(`cases.filter.${date}.${end}`)}
      value={filters[end] ?? null}
      onChange={(day) => onChange(withDate(filters, end, day))}
    />
  );
  const fields: Record<keyof CaseFilters, ReactNode> = {
    sort: (
      <Choices
        label={t('cases.sort.title')}
        options={SORTS.map((value) => ({ value, label: t(`cases.sort.${date}.${value}`) }))}
        value={filters.sort ?? 'priority'}
        onChange={(sort) => change({ sort })}
      />
    ),
    status: (
      <Choices
        label={t('cases.filter.status')}
        options={statuses.map((value) => ({ value, ...marks.status(value) }))}
        value={chosenStatuses(filters.status)}
        onChange={(status) => change({ status: withStatusToggled(filters.status, status) })}
      />
    ),
    severity: (
      <Choices
        label={t('cases.filter.severity')}
        options={[...SEVERITIES, 'none' as const].map((value) => ({ value, ...marks.severity(value) }))}
        value={filters.severity ?? []}
        onChange={(severity) => change({ severity: toggled(filters.severity, severity) })}
      />
    ),
    vehicle: (
      <Chooser
        clearable
        label={t('cases.filter.vehicle')}
        placeholder={all}
        options={options.vehicle ?? []}
        value={filters.vehicle ?? null}
        onChange={(vehicle) => change({ vehicle: vehicle ?? undefined })}
      />
    ),
    depot: select('depot'),
    category: select('category'),
    assignee: select('assignee'),
    flag: flags.length > 0 && (
      <Select
        label={t('cases.filter.flag')}
        placeholder={all}
        options={flags.map((value) => ({ value, label: marks.flag(value).label }))}
        value={filters.flag ?? null}
        onChange={(flag) => change({ flag: flag ?? undefined })}
      />
    ),
    from: dateField('from'),
    to: dateField('to'),
    // The search has its own field above the list, and the screen decides which date counts.
    q: null,
    date: null,
    // A number on Overview or in Statistics opens a list with these.
    off_road: null,
    duplicate: null,
    deadline: null,
  };
  return (
    <>
      {Object.entries(fields).map(([name, field]) => (
        <Fragment key={name}>{field}</Fragment>
      ))}
    </>
  );
}

/** What each filter by id can be set to. One that is left out is not offered. */
export type FilterOptions = Partial<Record<'category' | 'vehicle' | 'depot' | 'assignee', Option[]>>;
