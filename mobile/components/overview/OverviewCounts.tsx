import {
  CURRENT_FLAGS,
  OPEN_STATUSES,
  type CaseFilters,
  type Overview,
  type Status,
} from '@vehicle-cases/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountTile, TileRow } from '@/components/common/CountTile';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import { FlagCount } from './FlagCount';

interface Props {
  overview: Overview;
  firstSignal: ReactNode;
  /** Called with the filters that list exactly what was counted. */
  onOpen: (filters: CaseFilters) => void;
}

export function OverviewCounts({ overview, firstSignal, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const closed: CaseFilters = { date: 'closed', from: overview.closed_from, sort: 'newest' };
  const tile = (status: Status, filters?: CaseFilters): ReactElement => (
    <CountTile
      key={status}
      {...marks.status(status)}
      count={overview.counts[status]}
      onPress={() => onOpen({ ...filters, status: [status] })}
    />
  );
  return (
    <>
      <View style={styles.signals}>
        {firstSignal}
        {CURRENT_FLAGS.map((flag) => (
          <FlagCount
            key={flag}
            {...marks.flag(flag)}
            hint={t(`overview.hint.${flag}`)}
            count={overview[flag]}
            highlighted={overview[flag] > 0}
            onPress={() => onOpen({ flag })}
          />
        ))}
      </View>
      <Section title={t('overview.open')}>
        <TileRow>{OPEN_STATUSES.map((status) => tile(status))}</TileRow>
      </Section>
      <Section title={t('overview.closed')}>
        <TileRow>
          {tile('resolved', closed)}
          {tile('rejected', { ...closed, duplicate: false })}
          <CountTile
            {...marks.duplicate('open')}
            label={t('handling.duplicate.count')}
            count={overview.duplicates}
            onPress={() => onOpen({ ...closed, status: ['rejected'], duplicate: true })}
          />
        </TileRow>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ signals: { gap: space.sm } });
