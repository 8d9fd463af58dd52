import { LASTING_FLAGS, type StaffRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import { FigureCells, spokenCells } from './FigureCells';
import { ShowMoreList } from './ShowMoreList';

const COLUMNS = ['open', 'taken', 'resolved', 'rejected'] as const;

interface Props {
  rows: StaffRow[];
  /** Opens the cases that the member has now. */
  onOpen: (memberId: string) => void;
}

export function StaffTable({ rows, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const marks = useMarks();
  if (rows.length === 0) return <AppText muted>{t('statistics.staff.none')}</AppText>;
  return (
    <ShowMoreList items={rows} first={5}>
      {(row) => {
        const cells = COLUMNS.map((column) => ({
          label: t(`statistics.staff.${column}`),
          value: format.number(row[column]),
        }));
        const flags = LASTING_FLAGS.filter((flag) => row.flags[flag] > 0).map(
          (flag) => `${marks.flag(flag).label}\u00a0${format.number(row.flags[flag])}`,
        );
        return (
          <Card
            key={row.member_id}
            spokenLabel={`${row.name}: ${[...spokenCells(cells), ...flags].join(', ')}`}
            onPress={() => onOpen(row.member_id)}
            style={styles.card}
          >
            <AppText variant="titleSmall" bold>
              {row.name}
            </AppText>
            <FigureCells cells={cells} />
            {flags.length > 0 && (
              <AppText variant="bodySmall" muted>
                {flags.join(' · ')}
              </AppText>
            )}
          </Card>
        );
      }}
    </ShowMoreList>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
