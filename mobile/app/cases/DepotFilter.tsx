import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { ChooserList } from '@/components/common/ChooserList';
import { IconButton } from '@/components/common/IconButton';
import { depotOption } from '@/components/common/options';
import { Touchable } from '@/components/common/Touchable';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, radius, space } from '@/lib/theme';
import { useDepotFilter } from '@/store/cases/filters';
import { useDepots } from '@/store/common/pickers';

const EVERY_DEPOT = '';

/** Shows which depot is being looked at. The name opens the others, and the cross clears it. */
export function DepotFilter(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { depotId, setDepotId } = useDepotFilter();
  const { data: depots = [] } = useDepots();
  const [choosing, setChoosing] = useState(false);
  const options = [
    { value: EVERY_DEPOT, label: t('cases.filter.allDepots') },
    ...depots.map((depot) => depotOption(depot, t)),
  ];
  const value = depotId ?? EVERY_DEPOT;
  const name = options.find((option) => option.value === value)?.label ?? t('cases.filter.depot');

  function choose(chosen: string): void {
    setChoosing(false);
    setDepotId(chosen || null);
  }

  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={t('cases.filter.chooseDepot', { name })}
        onPress={() => setChoosing(true)}
        style={[styles.name, depotId === null && styles.alone]}
      >
        <AppIcon name="warehouse" size={18} tone="blue" />
        <AppText variant="labelLarge" tone="blue" bold numberOfLines={1}>
          {name}
        </AppText>
        {depotId === null && <AppIcon name="chevron-down" tone="blue" />}
      </Touchable>
      {depotId !== null && (
        <IconButton
          icon="close"
          tone="blue"
          label={t('cases.filter.remove', { name })}
          onPress={() => setDepotId(null)}
        />
      )}
      {choosing && (
        <ChooserList
          title={t('cases.filter.depot')}
          options={options}
          value={value}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.tones.blue.tint,
  },
  name: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  alone: { paddingRight: space.md },
}));
