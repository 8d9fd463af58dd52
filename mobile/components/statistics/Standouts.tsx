import type { FairnessGroup } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Glyph } from '@/components/common/Glyph';
import { Notice } from '@/components/common/Notice';
import { space } from '@/lib/theme';
import {
  canCompare,
  isLateAfterAssignment,
  MIN_CASES_TO_COMPARE,
  standouts,
  type ComparedDepot,
} from './depot-comparison';
import { Instalments } from './Instalments';
import { useFigureText } from './use-figure-text';

interface Props {
  groups: FairnessGroup[];
  /** Speaks of this depot only. */
  depotId?: string;
  onOpen: (group: FairnessGroup) => void;
}

/** Says in words which depot treats which cases worse than the others do, and at which step. */
export function Standouts({ groups, depotId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const found = standouts(groups, depotId);
  if (!canCompare(groups, depotId)) {
    return <Notice tone="neutral" message={t('statistics.tooFew', { minimum: MIN_CASES_TO_COMPARE })} />;
  }
  if (found.length === 0) {
    return (
      <Notice tone="green" message={t(depotId ? 'statistics.even.depot' : 'statistics.even.organisation')} />
    );
  }
  return (
    <Instalments items={found} first={3}>
      {(depot) => (
        <Finding key={`${depot.depot_id} ${depot.severity}`} depot={depot} onPress={() => onOpen(depot)} />
      )}
    </Instalments>
  );
}

function Finding({ depot, onPress }: { depot: ComparedDepot; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const text = useFigureText();
  const sentences = depot.gaps.map(({ measure, value, others }) =>
    t(`statistics.gap.${measure}`, {
      value: text.measure(measure, value),
      others: text.measure(measure, others),
    }),
  );
  return (
    <Card tone="amber" onPress={onPress} style={styles.finding}>
      <Glyph name="alert" tone="amber" />
      <View style={styles.words}>
        <AppText variant="titleSmall" bold tone="amber">
          {[
            depot.depot_name,
            t(`common.severity.${depot.severity ?? 'none'}`),
            t('statistics.cases', { count: depot.count }),
          ].join(' · ')}
        </AppText>
        {sentences.map((sentence) => (
          <AppText key={sentence}>{sentence}</AppText>
        ))}
        {isLateAfterAssignment(depot) && <AppText>{t('statistics.gap.afterAssignment')}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row' },
  words: { flex: 1, gap: space.xs },
});
