import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useCan } from '@/store/session';
import { DepotFilter } from '../cases/DepotFilter';

export function HomeLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seesStatistics = useCan('see_statistics');
  const administers = useCan('administer');
  return (
    <View style={styles.row}>
      <DepotFilter />
      <View style={styles.links}>
        {seesStatistics && (
          <Button
            mode="text"
            icon="chart-bar"
            label={t('statistics.title')}
            onPress={() => navigation.navigate('Statistics')}
            style={styles.link}
          />
        )}
        {administers && (
          <Button
            mode="text"
            icon="cog"
            label={t('admin.title')}
            onPress={() => navigation.navigate('Admin')}
            style={styles.link}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  links: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  link: { gap: space.xs, paddingHorizontal: space.xs },
});
