import { StackActions, useNavigation } from '@react-navigation/native';
import { statusRefusal, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaseCard } from '@/components/cases/CaseCard';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { useOtherOpenCases } from '@/store/cases/queries';
import { useOpenCaseList } from './use-open-case-list';

const MOST_SHOWN = 3;

/** So that one dent does not become five jobs. */
export function OtherOpenCases({ item }: { item: FullCase }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openList = useOpenCaseList();
  const now = useNow();
  const offline = useOffline();
  const mayBeDuplicate = statusRefusal(item, 'duplicate', now) === null;
  const others = useOtherOpenCases(item).data ?? [];
  if (others.length === 0) return null;
  const open = (id: string): void => navigation.dispatch(StackActions.push('CaseDetail', { id }));
  return (
    <Section title={t('handling.section.sameVehicle', { registration: item.registration })}>
      {others.slice(0, MOST_SHOWN).map((row) => (
        <View key={row.id}>
          <CaseCard row={row} onPress={open} />
          {mayBeDuplicate && (
            <Button
              mode="text"
              icon="call-merge"
              label={t('handling.duplicate.ofThis')}
              spokenLabel={t('handling.duplicate.ofNumber', { number: row.number })}
              disabled={offline}
              onPress={() =>
                navigation.navigate('CaseAction', { id: item.id, action: 'duplicate', to: row.id })
              }
              style={styles.duplicate}
            />
          )}
        </View>
      ))}
      {others.length > MOST_SHOWN && (
        <Button
          mode="text"
          label={t('handling.seeAll')}
          onPress={() => openList({ vehicle: item.vehicle_id, status: ['open'] })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ duplicate: { alignSelf: 'flex-end', maxWidth: '100%' } });
