import type { StaffRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useTranslation } from '@/lib/i18n';
import { useRowText } from '@/lib/statistics/use-row-text';
import { space } from '@/lib/theme';
import { FigureCells, spokenCells } from './FigureCells';
import { ShowMoreList } from './ShowMoreList';

interface Props {
  rows: StaffRow[];
  /** Opens the cases that the member has now. */
  onOpen: (memberId: string) => void;
}

export function StaffTable({ rows, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useRowText();
  if (rows.length === 0) return <AppText muted>{t('statistics.staff.none')}</AppText>;
  return (
    <ShowMoreList items={rows} first={5}>
      {(row) => {
        const cells = text.staffCounts(row);
        const flags = text.staffFlags(row);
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
