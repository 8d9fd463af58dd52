import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { Definition, type FigureName } from './Definition';

export function FigureSection({
  figure,
  children,
}: {
  figure: FigureName;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`statistics.figure.${figure}`)} action={<Definition figure={figure} />}>
      {children}
    </Section>
  );
}

export function Subheading({ figure }: { figure: FigureName }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.subheading}>
      <AppText role="heading" aria-level={3} variant="titleMedium" bold>
        {t(`statistics.figure.${figure}`)}
      </AppText>
      <Definition figure={figure} />
    </View>
  );
}

const styles = StyleSheet.create({
  subheading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
