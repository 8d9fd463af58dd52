import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { visitSettings } from '@/lib/device/permission';
import type { ReportForm } from '@/lib/report/form';
import { formatPosition } from '@/lib/report/format';
import { locate } from '@/lib/report/locate';
import type { LocationProblem } from '@/lib/report/position';
import { space } from '@/lib/theme';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { TextField } from '../common/TextField';

type Place = Pick<ReportForm, 'location_text' | 'position'>;

interface Props {
  value: Place;
  onChange: (changes: Partial<Place>) => void;
  error?: string;
}

export function LocationField({ value: { location_text, position }, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<LocationProblem | 'finding' | null>(null);
  const finding = state === 'finding';
  const settings = { label: t('report.openSettings'), onPress: () => void visitSettings().then(find) };

  async function find(): Promise<void> {
    setState('finding');
    const found = await locate();
    setState('problem' in found ? found.problem : null);
    if ('position' in found) onChange(found);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('report.location.field')}
        hint={position ? undefined : t(finding ? 'report.location.finding' : 'report.location.hint')}
        value={location_text}
        onChange={(text) => onChange({ location_text: text })}
        error={error}
        trailing={{ icon: 'crosshairs-gps', label: t('report.location.use'), busy: finding, onPress: find }}
      />
      {position && (
        <View style={styles.position}>
          <Pill tone="green" icon="map-marker-check" label={formatPosition(position)} />
          <IconButton
            icon="close"
            label={t('report.location.remove')}
            onPress={() => onChange({ position: null })}
          />
        </View>
      )}
      {state !== null && !finding && (
        <Notice
          tone="amber"
          message={t(`report.location.${state === 'blocked' ? 'denied' : state}`)}
          action={state === 'blocked' ? settings : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  position: { flexDirection: 'row', alignItems: 'center' },
});
