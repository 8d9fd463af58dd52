import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { useTranslation } from '@/lib/i18n';
import { VehicleChooser } from './VehicleChooser';

/** For staff, the way to any vehicle's screen. */
export function CheckVehicleButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <IconButton icon="car-search" label={t('vehicles.check.open')} onPress={() => setChoosing(true)} />
      {choosing && (
        <VehicleChooser
          onChoose={(id) => navigation.navigate('VehicleDetail', { id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
