import { CURRENT_FLAGS, type CaseRow } from '@vehicle-cases/domain';
import { use, type ReactElement } from 'react';
import { UnreadDot } from '@/components/alerts/UnreadDot';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { PlainView } from '@/components/common/Plain';
import { CaseStopLine, ClosedHoldLine } from '@/components/vehicles/StopLine';
import { NowContext } from '@/lib/common/now';
import { useFormat } from '@/lib/i18n/format';
import { makeStyles, radius, space } from '@/lib/theme';
import { caseTitle } from '@/lib/vehicles/name';
import { CasePills } from './CasePills';

/** A description of fewer characters wraps instead. */
const NEVER_CUT_BELOW = 40;

interface Props {
  row: CaseRow;
  onPress: (id: string) => void;
  /** Whether it is selected, while cases are being selected. */
  checked?: boolean;
  /** Where the screen already says it. */
  hidesVehicleState?: boolean;
  /** Short is for a phone's list that shares its screen, and dense for a list with room for a case beside it. */
  size?: 'full' | 'short' | 'dense';
  /** Whether the case is open beside the list. */
  current?: boolean;
}

export function CaseCard(props: Props): ReactElement {
  const { row, onPress, checked, hidesVehicleState, size = 'full', current } = props;
  const styles = useStyles();
  const format = useFormat();
  const full = size === 'full';
  const stop = !hidesVehicleState && <CaseStopLine row={row} brief={size === 'dense'} />;
  const pills = <CasePills row={row} flags={CURRENT_FLAGS} queuePlace={row.queue_position ?? undefined} />;
  const names = [row.category_name, row.depot_name, row.assignee_name].filter(Boolean);
  const facts = (
    <AppText plain variant="bodySmall" muted numberOfLines={1} style={!full && styles.rest}>
      {/* A dense row often cuts the end, and who has the case matters most. */}
      {(size === 'dense' ? [...names].reverse() : names).join(' · ')}
    </AppText>
  );
  const { description } = row;
  const lines = description.length < NEVER_CUT_BELOW ? undefined : full ? 2 : 1;
  const excerpt = (
    <AppText
      plain
      numberOfLines={lines}
      style={[full && styles.excerpt, size === 'dense' && lines === 1 && styles.rest]}
    >
      {description}
    </AppText>
  );
  return (
    <Card
      testID="case-row"
      onPress={() => onPress(row.id)}
      checked={checked}
      current={current}
      style={[styles[size], row.off_road && styles.holding, current && styles.current]}
    >
      <PlainView style={styles.line}>
        {checked !== undefined && (
          <AppIcon
            plain
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={full ? 24 : 20}
            tone="blue"
          />
        )}
        {row.unread && <UnreadDot />}
        <AppText plain variant={full ? 'titleMedium' : 'titleSmall'} bold>
          {caseTitle(row)}
        </AppText>
        {size === 'short' && facts}
        {size === 'dense' && excerpt}
        <AppText plain variant="bodySmall" muted style={styles.when}>
          {row.closed_at === null ? (
            <Age since={row.created_at} />
          ) : (
            format.date(row.closed_on ?? row.closed_at)
          )}
        </AppText>
      </PlainView>
      {size !== 'dense' && stop}
      <ClosedHoldLine row={row} />
      {full && facts}
      {size === 'dense' ? (
        <PlainView style={styles.line}>
          {pills}
          {stop}
          {facts}
        </PlainView>
      ) : (
        <>
          {excerpt}
          {pills}
        </>
      )}
    </Card>
  );
}

function Age({ since }: { since: string }): string {
  return useFormat().ago(since, use(NowContext));
}

const EDGE = 4;

const useStyles = makeStyles((colors) => ({
  full: { gap: 0, paddingVertical: space.sm },
  short: { gap: 0, paddingVertical: 5 },
  dense: { gap: 0, paddingVertical: 3, borderRadius: radius.field },
  current: { backgroundColor: colors.tones.blue.tint },
  holding: {
    borderLeftWidth: EDGE,
    borderColor: colors.tones.red.foreground,
    paddingLeft: space.md - EDGE,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  rest: { flexGrow: 1, flexBasis: 64 },
  when: { marginLeft: 'auto' },
  excerpt: { marginTop: 2, marginBottom: space.xs },
}));
