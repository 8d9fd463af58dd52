import { FLAGS, type CaseRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import { CasePills } from './CasePills';
import { FoldedText } from './FoldedText';

interface Props {
  item: CaseRow;
  /** Cuts a long description short, to keep what follows in view. */
  folds?: boolean;
}

export function CaseSummary({ item, folds = false }: Props): ReactElement {
  const marks = useMarks();
  return (
    <Card testID="case-summary">
      <View style={styles.heading}>
        <AppText variant="titleMedium" bold>
          {`${marks.kind(item.category_kind).label} · ${item.category_name}`}
        </AppText>
        {!item.drivable && item.off_road && <Pill {...marks.notDrivable} />}
      </View>
      <CasePills row={item} flags={FLAGS} />
      <FoldedText text={item.description} folds={folds} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
