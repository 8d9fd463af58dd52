import { can, offeredActions } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseSummary } from '@/components/cases/CaseSummary';
import { HandlingFacts } from '@/components/cases/HandlingFacts';
import { LatestMessage } from '@/components/cases/LatestMessage';
import { ReportFacts } from '@/components/cases/ReportFacts';
import { Columns } from '@/components/common/Columns';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { latestMessage } from '@/lib/cases/timeline';
import { useHasTwoColumns, usePane } from '@/lib/layout/panes';
import { vehicleName } from '@/lib/vehicles/name';
import { useReadWhileOpen } from '@/store/alerts/queries';
import { useNow } from '@/store/api/clock';
import { useCaseAction } from '@/store/cases/actions';
import type { OpenCase } from '@/store/cases/shown-version';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { CaseVehicleState, VehicleLink } from '../vehicles/CaseVehicle';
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
    <OpenedCase key={id} id={id}>
      {(open) => <CaseDetail open={open} />}
    </OpenedCase>
  );
}

function CaseDetail({ open }: { open: OpenCase }): ReactElement {
  const { t } = useTranslation();
  const member = useMembership();
  const now = useNow();
  const { version: item } = open;
  // Notes are no part of the version that an action is checked against.
  const { notes } = open.latest;
  const message = latestMessage(item.events, notes);
  const sender = useCaseAction(item.id);
  const hasTwoColumns = useHasTwoColumns();
  // Beside a list the timeline is kept in view: in a column of its own, or else right after the summary.
  const timelineComesEarly = usePane() !== null && !hasTwoColumns;
  const timeline = <TimelineSection open={open} now={now} />;
  return (
    <CaseFrame
      title={t('handling.title', { number: item.number })}
      subtitle={vehicleName(item)}
      layout="columns"
      open={open}
      sender={sender}
      footer={<CaseButtons item={{ ...item, notes }} sender={sender} />}
    >
      <Columns
        first={
          <>
            <CaseVehicleState shown={item} />
            <CaseSummary item={item} folds={message !== undefined} />
            {message && <LatestMessage message={message} now={now} />}
            <MainCase item={item} />
            {!item.vehicle_active && can(member.role, 'handle_cases') && (
              <Notice tone="amber" message={t('handling.retired', { registration: item.registration })} />
            )}
            {timelineComesEarly && timeline}
            <HandlingFacts item={item} canReopen={offeredActions(item, member, now).includes('reopen')} />
            <CasePhotoSections item={item} />
            <Duplicates item={item} />
            <OtherOpenCases item={item} />
            <Section title={t('handling.section.report')}>
              <ReportFacts item={item} />
              <VehicleLink item={item} />
            </Section>
          </>
        }
        second={!timelineComesEarly && timeline}
      />
    </CaseFrame>
  );
}
