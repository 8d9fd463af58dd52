import { can, offeredActions, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement, ReactNode } from 'react';
import { CaseSummary } from '@/components/cases/CaseSummary';
import { HandlingFacts } from '@/components/cases/HandlingFacts';
import { LatestMessage } from '@/components/cases/LatestMessage';
import { ReportFacts } from '@/components/cases/ReportFacts';
import { Columns } from '@/components/common/Columns';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { latestMessage } from '@/lib/cases/timeline';
import { useTranslation } from '@/lib/i18n';
import { useHasTwoColumns, usePane } from '@/lib/layout/panes';
import { vehicleLabel, vehicleName } from '@/lib/vehicles/name';
import { useReadWhileOpen } from '@/store/alerts/queries';
import { useNow } from '@/store/api/clock';
import { useCaseAction } from '@/store/cases/actions';
import { listedRow } from '@/store/cases/listed-row';
import type { OpenCase } from '@/store/cases/shown-version';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { CaseVehicleState, RowVehicleState, VehicleLink } from '../vehicles/CaseVehicle';
import { CaseButtons } from './CaseButtons';
import { CaseFrame } from './CaseFrame';
import { CasePhotoSections } from './CasePhotoSections';
import { Duplicates, MainCase } from './LinkedCases';
import { OpenedCase } from './OpenedCase';
import { OtherOpenCases } from './OtherOpenCases';
import { TimelineSection } from './TimelineSection';

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>): ReactElement {
  const { id } = route.params;
  useReadWhileOpen(id);
  return (
    <OpenedCase key={id} id={id} preview={<CaseDetail id={id} />}>
      {(open) => <CaseDetail id={id} open={open} />}
    </OpenedCase>
  );
}

/** Until the whole case has come, its top is drawn from its row in a list, and no action is offered. */
function CaseDetail({ id, open }: { id: string; open?: OpenCase }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const sender = useCaseAction(id);
  const item = open?.version;
  const row = item ?? listedRow(id);
  // Notes are no part of the version that an action is checked against.
  const notes = open?.latest.notes ?? [];
  const message = item && latestMessage(item.events, notes);
  const hasTwoColumns = useHasTwoColumns();
  // Beside a list the timeline is kept in view: in a column of its own, or else right after the summary.
  const timelineComesEarly = usePane() !== null && !hasTwoColumns;
  const timeline = open && <TimelineSection open={open} now={now} />;
  return (
    <CaseFrame
      title={row ? t('handling.title', { number: row.number }) : t('handling.untitled')}
      subtitle={item ? vehicleName(item) : row && vehicleLabel(row)}
      layout="columns"
      open={open}
      sender={sender}
      footer={item && <CaseButtons item={{ ...item, notes }} sender={sender} />}
    >
      <Columns
        first={
          <>
            {item ? (
              <CaseVehicleState shown={item} />
            ) : (
              row && <RowVehicleState row={row} hasHeld={!row.drivable} />
            )}
            {row && <CaseSummary item={row} folds={message !== undefined} />}
            {message && <LatestMessage message={message} now={now} />}
            {item ? (
              <CaseSections item={item} now={now} timeline={timelineComesEarly && timeline} />
            ) : (
              <Skeleton rows={row && 1} />
            )}
          </>
        }
        second={!timelineComesEarly && timeline}
      />
    </CaseFrame>
  );
}

interface SectionsProps {
  item: FullCase;
  now: Date;
  timeline: ReactNode;
}

function CaseSections({ item, now, timeline }: SectionsProps): ReactElement {
  const { t } = useTranslation();
  const member = useMembership();
  return (
    <>
      <MainCase item={item} />
      {!item.vehicle_active && can(member.role, 'handle_cases') && (
        <Notice tone="amber" message={t('handling.retired', { registration: item.registration })} />
      )}
      {timeline}
      <HandlingFacts item={item} canReopen={offeredActions(item, member, now).includes('reopen')} />
      <CasePhotoSections item={item} />
      <Duplicates item={item} />
      <OtherOpenCases item={item} />
      <Section title={t('handling.section.report')}>
        <ReportFacts item={item} />
        <VehicleLink item={item} />
      </Section>
    </>
  );
}
