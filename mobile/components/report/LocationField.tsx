import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { visitSettings } from '@/lib/device/permission';
import { useTranslation } from '@/lib/i18n';
import type { ReportForm } from '@/lib/report/form';
import { formatPosition } from '@/lib/report/format';
import { WORST_ACCURACY_M, type LocationProblem, type PositionSearch } from '@/lib/report/position';
import { space } from '@/lib/theme';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { useScrollIntoViewWhen } from '../common/problems-in-view';
import { TextField } from '../common/TextField';

type Place = Pick<ReportForm, 'location_text' | 'position'>;

interface Props {
  value: Place;
  search: PositionSearch;
  onFind: () => void;
  onChange: (changes: Partial<Place>) => void;
  error?: string;
}

export function LocationField({ value, search, onFind, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const { location_text, position } = value;
  const finding = search === 'finding';
  const problem = finding ? null : search;
  const field = useScrollIntoViewWhen(problem !== null);
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <TextField
        label={t('report.location.field')}
        hint={position ? undefined : t(finding ? 'report.location.finding' : 'report.location.hint')}
        value={location_text}
        onChange={(text) => onChange({ location_text: text })}
        error={error}
        trailing={{ icon: 'crosshairs-gps', label: t('report.location.use'), busy: finding, onPress: onFind }}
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
      {problem && <LocationProblemNotice problem={problem} onRetry={onFind} />}
    </View>
  );
}

export function LocationProblemNotice(props: {
  problem: LocationProblem;
  onRetry: () => void;
}): ReactElement {
  const { problem, onRetry } = props;
  const { t } = useTranslation();
  const settings = { label: t('report.openSettings'), onPress: () => void visitSettings().then(onRetry) };
  return (
    <Notice
      tone="amber"
      message={t(`report.location.${problem === 'blocked' ? 'denied' : problem}`, {
        metres: WORST_ACCURACY_M,
      })}
      action={problem === 'blocked' ? settings : undefined}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  position: { flexDirection: 'row', alignItems: 'center' },
});
