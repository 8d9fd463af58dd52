import { ApiRefusal } from '@vehicle-cases/client';
import { STATS_LEVELS } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/common/EmptyCard';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Tabs } from '@/components/common/Tabs';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { errorText } from '@/store/api/errors';
import { useDepotFilter } from '@/store/cases/filters';
import { useStatisticsPdf } from '@/store/statistics/pdf';
import { useStats } from '@/store/statistics/queries';
import { FleetRequired } from '../frame/FleetRequired';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { Figures } from './Figures';
import { queryFor, readSelection, type Selection } from './selection';
import { SelectionFields } from './SelectionFields';

export function StatisticsScreen(props: ScreenProps<'Statistics'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FleetRequired title={t('statistics.title')}>
      <Statistics {...props} />
    </FleetRequired>
  );
}

function Statistics({ navigation, route }: ScreenProps<'Statistics'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const selection = readSelection(route.params ?? {}, useDepotFilter().depotId);
  const query = queryFor(selection);
  const stats = useStats(query);
  const rangeError = stats.error instanceof ApiRefusal ? stats.error.fields.to : undefined;
  const pdf = useStatisticsPdf();
  const shown = stats.data;
  const missing = selection.level !== 'organisation' && !selection.id ? selection.level : 'range';

  // A custom range starts as the period on show, so that the figures stay while it is adjusted.
  function choose(change: Partial<Selection>): void {
    const custom = change.period === 'custom';
    const range = change.period && {
      from: custom ? shown?.from : undefined,
      to: custom ? shown?.to : undefined,
    };
    if (pdf.error) pdf.reset();
    navigation.setParams({ level: selection.level, id: selection.id, ...range, ...change });
  }

  return (
    <ScreenFrame
      title={t('statistics.title')}
      subtitle={
        shown
          ? `${format.date(shown.from)} – ${format.date(shown.to)}`
          : t(`statistics.period.${selection.period}`)
      }
      layout="columns"
      actions={
        <IconButton
          icon="file-pdf-box"
          label={t('handling.exportPdf')}
          disabled={!shown || pdf.isPending}
          onPress={() => query && pdf.mutate(query)}
        />
      }
      footer={pdf.error && <Notice message={errorText(pdf.error)} />}
      pinned={
        <Tabs
          options={STATS_LEVELS.map((value) => ({ value, label: t(`statistics.level.${value}`) }))}
          value={selection.level}
          onChange={(level) => choose({ level, id: level === selection.level ? selection.id : undefined })}
        />
      }
    >
      <SelectionFields selection={selection} rangeError={rangeError} onChange={choose} />
      {!query && (
        <EmptyCard
          icon="chart-bar"
          title={t(`statistics.choose.${missing}`)}
          hint={t('statistics.chooseHint')}
        />
      )}
      {query && !rangeError && (
        <Loaded figures query={stats}>
          {(data) => <Figures key={JSON.stringify(query)} query={query} stats={data} />}
        </Loaded>
      )}
    </ScreenFrame>
  );
}
