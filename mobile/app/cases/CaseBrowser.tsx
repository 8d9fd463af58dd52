import { CLOSED_STATUSES, FLAGS, LASTING_FLAGS, STATUSES, type CaseFilters } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import type { EmptyCardProps } from '@/components/common/EmptyCard';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { toParams } from '@/lib/cases/filter-params';
import { cleared } from '@/lib/cases/filters';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { NOTHING_SELECTED } from '@/store/bulk/selection';
import { useCan } from '@/store/session';
import { useCaseExport } from '@/store/spreadsheets/export';
import { BulkRunNotice } from '../bulk/BulkRunNotice';
import { SelectionBar } from '../bulk/SelectionBar';
import { useSelecting } from '../bulk/use-selecting';
import { ScreenFrame } from '../frame/ScreenFrame';
import { CaseResults } from './CaseResults';
import { CaseSearch } from './CaseSearch';
import { FleetFilterChips, FleetFilterFields } from './FleetFilters';

interface Props {
  title: string;
  filters: CaseFilters;
  onChange: (filters: CaseFilters) => void;
  /** What Reset goes back to. */
  starting: CaseFilters;
  /** Shown when the starting filters find nothing. */
  empty?: EmptyCardProps;
  closedOnly?: boolean;
}

/** A list of cases with its search, filters and order. */
export function CaseBrowser({ title, filters, onChange, starting, empty, closedOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const seesFlags = useCan('see_all_cases');
  const flags = closedOnly || filters.date === 'closed' ? LASTING_FLAGS : FLAGS;
  const [choosing, setChoosing] = useState(false);
  const selecting = useSelecting(filtersKey(filters));
  const { selection, setSelection } = selecting;
  const canSelect = useCan('handle_cases') && !closedOnly && filters.date !== 'closed';
  const listed: CaseFilters = closedOnly ? { ...filters, status: filters.status ?? ['closed'] } : filters;
  const workbook = useCaseExport(listed);
  const offline = useOffline();
  const close = (): void => setChoosing(false);
  const noMatch: EmptyCardProps = {
    icon: 'magnify',
    title: t('cases.list.noMatch'),
    hint: t('cases.list.noMatchHint'),
    action: sameFilters(filters, cleared(filters))
      ? undefined
      : { label: t('cases.list.searchAll'), onPress: () => onChange(cleared(filters)) },
  };
  return (
    <ScreenFrame
      title={title}
      subtitle={t(`cases.sort.${filters.date ?? 'created'}.${filters.sort ?? 'priority'}`)}
      scroll={false}
      layout="list"
      actions={
        (canSelect || selection) && (
          <IconButton
            icon={selection ? 'close' : 'checkbox-multiple-marked-outline'}
            label={t(selection ? 'bulk.stopSelecting' : 'bulk.select')}
            onPress={() => setSelection(selection ? null : NOTHING_SELECTED)}
          />
        )
      }
      footer={
        selection && (
          <SelectionBar
            key={filtersKey(filters)}
            filters={filters}
            selection={selection}
            onChange={setSelection}
          />
        )
      }
      pinned={
        <CaseSearch
          current={filters.q}
          onSearch={(q) => onChange({ ...filters, q })}
          onOpenFilters={() => setChoosing(true)}
        />
      }
    >
      <CaseResults
        key={filtersKey(filters)}
        filters={listed}
        empty={empty && sameFilters(filters, starting) ? empty : noMatch}
        selecting={selecting}
        header={
          <>
            {canSelect && <BulkRunNotice />}
            <FleetFilterChips filters={filters} onChange={onChange} />
          </>
        }
      />
      {choosing && (
        <Sheet
          title={t('cases.filter.title')}
          onClose={close}
          footer={
            <>
              <Button
                mode="text"
                icon="tray-arrow-down"
                label={t('spreadsheets.export')}
                busy={workbook.busy}
                disabled={offline}
                onPress={() => {
                  close();
                  workbook.start();
                }}
              />
              <ButtonPair
                secondary={{
                  label: t('cases.filter.reset'),
                  onPress: () => onChange({ ...starting, q: filters.q }),
                }}
                primary={{ label: t('cases.filter.show'), onPress: close }}
              />
            </>
          }
        >
          <FleetFilterFields
            filters={filters}
            statuses={closedOnly ? CLOSED_STATUSES : STATUSES}
            flags={seesFlags ? flags : []}
            onChange={onChange}
          />
        </Sheet>
      )}
    </ScreenFrame>
  );
}

function sameFilters(a: CaseFilters, b: CaseFilters): boolean {
  return filtersKey(a) === filtersKey(b);
}

function filtersKey(filters: CaseFilters): string {
  return JSON.stringify(toParams(filters));
}
