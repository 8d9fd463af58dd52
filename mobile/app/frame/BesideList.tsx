import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EmptyCard } from '@/components/common/EmptyCard';
import { HAS_KEYS } from '@/lib/device/keys';
import { useTranslation } from '@/lib/i18n';
import { COLUMN, space } from '@/lib/theme';

/** What stands beside a list of cases until one is opened. */
export function BesideList({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      <EmptyCard
        icon="clipboard-text-outline"
        title={t('common.frame.noCase')}
        hint={t('common.frame.noCaseHint')}
      />
      {HAS_KEYS && (
        <AppText variant="bodySmall" muted centred>
          {t('common.frame.listKeys')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN, gap: space.md, padding: space.lg } });
