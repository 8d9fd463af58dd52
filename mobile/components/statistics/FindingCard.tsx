import { findingFilters, type CaseFilters, type Finding } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { useFindingText } from '@/lib/statistics/use-finding-text';
import { radius, space } from '@/lib/theme';

interface Props {
  finding: Finding;
  onOpen: (filters: CaseFilters) => void;
}

/** Says what is wrong and where the time went. Each count opens the cases that it counts. */
export function FindingCard({ finding, onOpen }: Props): ReactElement {
  const { title, counts, explanations } = useFindingText()(finding);
  return (
    <Card tone="amber" testID="finding" style={styles.card}>
      <View style={styles.line}>
        <AppIcon name="alert" tone="amber" />
        <AppText role="heading" aria-level={3} variant="titleMedium" bold tone="amber" style={styles.words}>
          {title}
        </AppText>
      </View>
      <View>
        {counts.map(({ name, text }) => (
          <Touchable
            key={name}
            aria-label={`${text}. ${title}`}
            onPress={() => onOpen(findingFilters(finding, name))}
            style={styles.line}
          >
            <AppText bold style={styles.words}>
              {text}
            </AppText>
            <AppIcon name="chevron-right" tone="amber" />
          </Touchable>
        ))}
      </View>
      {explanations.map((text) => (
        <AppText key={text}>{text}</AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.field },
  words: { flex: 1 },
});
