import { LASTING_FLAGS, type Fairness, type LastingFlag } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FlagCount } from '@/components/overview/FlagCount';
import { useTranslation } from '@/lib/i18n';
import { useFigureText } from '@/lib/statistics/use-figure-text';
import { space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import { LevelBar } from './LevelBar';
import { ShowMoreList } from './ShowMoreList';

interface Props {
  percent: number | null;
  flags: Fairness['flags'];
  onOpen: (flag: LastingFlag) => void;
}

/** The SLA share never stands alone, since each of these flags is a way to improve it without being quicker. */
export function SlaShareFlags({ percent, flags, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const text = useFigureText();
  const raised = LASTING_FLAGS.filter((flag) => flags[flag] > 0);
  const unraised = LASTING_FLAGS.filter((flag) => !raised.includes(flag));
  return (
    <Card style={styles.card}>
      <View style={styles.share}>
        <AppText variant="bodyLarge">
          <AppText variant="headlineSmall" bold>
            {text.percent(percent)}
          </AppText>
          {`  ${t('statistics.slaShare')}`}
        </AppText>
        <LevelBar parts={[{ count: percent ?? 0, tone: 'green' }]} whole={100} />
        {raised.length === 0 && <AppText muted>{t('statistics.noFlags')}</AppText>}
      </View>
      <ShowMoreList key={raised.length} items={[...raised, ...unraised]} first={raised.length}>
        {(flag) => (
          <FlagCount
            key={flag}
            {...marks.flag(flag)}
            hint={t(`statistics.flagHint.${flag}`)}
            count={flags[flag]}
            onPress={() => onOpen(flag)}
          />
        )}
      </ShowMoreList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  share: { gap: space.sm, padding: space.md },
});
