import { CURRENT_FLAGS, type CaseRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnreadDot } from '@/components/alerts/UnreadDot';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CaseStopLine, ClosedHoldLine } from '@/components/vehicles/StopLine';
import { useFormat } from '@/lib/i18n/format';
import { makeStyles, space } from '@/lib/theme';
import { CasePills } from './CasePills';

interface Props {
  row: CaseRow;
  now: Date;
  onPress: (id: string) => void;
  /** Whether it is selected, while cases are being selected. */
  checked?: boolean;
  /** Where the screen already says it. */
  hidesVehicleState?: boolean;
}

export function CaseCard({ row, now, onPress, checked, hidesVehicleState }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card
      testID="case-row"
      onPress={() => onPress(row.id)}
      checked={checked}
      style={[styles.card, row.off_road && styles.holding]}
    >
      <View style={styles.heading}>
        {checked !== undefined && (
          <AppIcon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} tone="blue" />
        )}
        {row.unread && <UnreadDot />}
        <AppText variant="titleMedium" bold>
          {`#${row.number} · ${row.registration}`}
        </AppText>
        <AppText variant="bodySmall" muted style={styles.when}>
          {row.closed_at === null
            ? format.ago(row.created_at, now)
            : format.date(row.closed_on ?? row.closed_at)}
        </AppText>
      </View>
      {!hidesVehicleState && <CaseStopLine row={row} />}
      <ClosedHoldLine row={row} />
      <AppText variant="bodySmall" muted numberOfLines={1}>
        {[row.category_name, row.depot_name, row.assignee_name].filter(Boolean).join(' · ')}
      </AppText>
      <AppText numberOfLines={2} style={styles.excerpt}>
        {row.description}
      </AppText>
      <CasePills row={row} now={now} flags={CURRENT_FLAGS} queuePlace={row.queue_position ?? undefined} />
    </Card>
  );
}

const EDGE = 4;

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, paddingVertical: space.sm },
  holding: {
    borderLeftWidth: EDGE,
    borderColor: colors.tones.red.foreground,
    paddingLeft: space.md - EDGE,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  when: { marginLeft: 'auto' },
  excerpt: { marginTop: 2, marginBottom: space.xs },
}));
