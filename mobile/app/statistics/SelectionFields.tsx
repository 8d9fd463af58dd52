import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chooser } from '@/components/common/Chooser';
import { DateField } from '@/components/common/DateField';
import { namedOption, vehicleOption } from '@/components/common/options';
import { Select } from '@/components/common/Select';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useDepots, useVehicles } from '@/store/common/pickers';
import { PERIOD_CHOICES, type Selection } from './selection';

const FIELD_WIDTH = 150;

interface Props {
  selection: Selection;
  rangeError: string | undefined;
  onChange: (change: Partial<Selection>) => void;
}

export function SelectionFields({ selection, rangeError, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { level, id, period, from, to } = selection;
  const field = [styles.field, { flexBasis: FIELD_WIDTH * useWindowDimensions().fontScale }];
  const subject = {
    value: id ?? null,
    onChange: (chosen: string | null) => onChange({ level, id: chosen ?? undefined }),
  };
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {level !== 'organisation' && (
          <View style={field}>
            {level === 'depot' ? <DepotSelect {...subject} /> : <VehicleChooser {...subject} />}
          </View>
        )}
        <View style={field}>
          <Select
            label={t('statistics.periodLabel')}
            options={PERIOD_CHOICES.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
            value={period}
            onChange={(chosen) => onChange({ period: chosen ?? period })}
          />
        </View>
      </View>
      {period === 'custom' && (
        <View style={styles.row}>
          <View style={field}>
            <DateField
              label={t('statistics.from')}
              value={from ?? null}
              onChange={(date) => onChange({ from: date ?? undefined })}
            />
          </View>
          <View style={field}>
            <DateField
              label={t('statistics.to')}
              error={rangeError}
              value={to ?? null}
              onChange={(date) => onChange({ to: date ?? undefined })}
            />
          </View>
        </View>
      )}
    </View>
  );
}

interface SubjectProps {
  value: string | null;
  onChange: (id: string | null) => void;
}

// Deactivated depots and vehicles are offered too: their past cases are still worth counting.
function DepotSelect(field: SubjectProps): ReactElement {
  const { t } = useTranslation();
  const options = useDepots().data?.map(namedOption) ?? [];
  return <Select label={t('statistics.level.depot')} options={options} {...field} />;
}

function VehicleChooser(field: SubjectProps): ReactElement {
  const { t } = useTranslation();
  const options = useVehicles().data?.map(vehicleOption) ?? [];
  return <Chooser label={t('statistics.level.vehicle')} options={options} {...field} />;
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
