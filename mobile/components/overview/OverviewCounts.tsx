import {
  CLOSED_STATUSES,
  OPEN_STATUSES,
  type CaseFilters,
  type Overview,
  type Status,
} from '@vehicle-cases/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountTile, TileRow } from '@/components/common/CountTile';
import { Section } from '@/components/common/Section';
import { space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import { FlagCount } from './FlagCount';

const SIGNALS = ['overdue', 'needs_triage', 'needs_owner'] as const;

interface Props {
  overview: Overview;
  firstSignal: ReactNode;
  /** Called with the filters that list exactly what was counted. */
  onOpen: (filters: CaseFilters) => void;
}

export function OverviewCounts({ overview, firstSignal, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const tiles = (statuses: readonly Status[], filters?: CaseFilters): ReactElement => (
    <TileRow>
      {statuses.map((status) => (
        <CountTile
          key={status}
          {...marks.status(status)}
          count={overview.counts[status]}
          onPress={() => onOpen({ ...filters, status: [status] })}
        />
      ))}
    </TileRow>
  );
  return (
    <>
      <View style={styles.signals}>
        {firstSignal}
        {SIGNALS.map((flag) => (
          <FlagCount
            key={flag}
            {...marks.flag(flag)}
            hint={t(`overview.hint.${flag}`)}
            count={overview[flag]}
            alarming={overview[flag] > 0}
            onPress={() => onOpen({ flag })}
          />
        ))}
      </View>
      <Section title={t('overview.open')}>{tiles(OPEN_STATUSES)}</Section>
      <Section title={t('overview.closed')}>
        {tiles(CLOSED_STATUSES, { date: 'closed', from: overview.closed_from, sort: 'newest' })}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ signals: { gap: space.sm } });
