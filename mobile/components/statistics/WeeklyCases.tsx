import type { Stats } from '@vehicle-cases/domain';
import { addDays } from 'date-fns/addDays';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useTranslation } from '@/lib/i18n';
import { asDate, isoDate, useFormat } from '@/lib/i18n/format';
import { useRowText } from '@/lib/statistics/use-row-text';
import { BarList } from './BarList';
import { WeekChart } from './WeekChart';

type Days = Pick<Stats, 'from' | 'to'>;

interface Props {
  stats: Stats;
  onOpen: (days: Days) => void;
}

export function WeeklyCases({ stats, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [listed, setListed] = useState(false);
  const newestFirst = [...stats.per_week].reverse();
  const summary = useRowText().busiestWeek(stats.per_week);
  const rows = newestFirst.map(({ week_start, count }) => ({
    key: week_start,
    label: t('statistics.weeks.week', { date: format.date(week_start) }),
    count,
    onPress: () => onOpen(daysWithin(week_start, stats)),
  }));
  return (
    <Card>
      <WeekChart weeks={stats.per_week} summary={`${t('statistics.figure.weeks')}. ${summary}`} />
      <AppText muted>{summary}</AppText>
      <Button
        mode="text"
        icon={listed ? 'chevron-up' : 'chevron-down'}
        label={t(listed ? 'statistics.weeks.hideList' : 'statistics.weeks.showList')}
        onPress={() => setListed(!listed)}
      />
      {listed && <BarList rows={rows} />}
    </Card>
  );
}

/** The first and last week count only their days inside the period. */
function daysWithin(monday: string, { from, to }: Days): Days {
  const sunday = isoDate(addDays(asDate(monday), 6));
  return { from: monday < from ? from : monday, to: sunday > to ? to : sunday };
}
