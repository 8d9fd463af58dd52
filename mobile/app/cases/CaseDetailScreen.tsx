import { offeredActions } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseSummary } from '@/components/cases/CaseSummary';
import { Fingerprint } from '@/components/cases/Fingerprint';
import { HandlingFacts } from '@/components/cases/HandlingFacts';
import { ReportFacts } from '@/components/cases/ReportFacts';
import { Timeline } from '@/components/cases/Timeline';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { useReadWhileOpen } from '@/store/alerts/queries';
import { useNow } from '@/store/api/clock';
import { useCaseAction } from '@/store/cases/actions';
import type { OpenCase } from '@/store/cases/shown-version';
import { useMembership } from '@/store/session';
import type { ScreenProps } from '../navigation/routes';
import { CasePhotos } from '../report/CasePhotos';
import { CaseVehicleState, VehicleLink } from '../vehicles/CaseVehicle';
import { CaseButtons } from './CaseButtons';
import { CaseFrame } from './CaseFrame';
import { OpenedCase } from './OpenedCase';
import { OtherOpenCases } from './OtherOpenCases';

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
  const { version: item, newEvents } = open;
  const sender = useCaseAction(item.id);
  return (
    <CaseFrame
      title={t('handling.title', { number: item.number })}
      subtitle={`${item.registration} · ${item.make} ${item.model}`}
      open={open}
      sender={sender}
      footer={<CaseButtons item={item} sender={sender} />}
    >
      <CaseVehicleState shown={item} />
      <CaseSummary item={item} now={now} />
      <Section title={t('handling.section.handling')}>
        <HandlingFacts item={item} canReopen={offeredActions(item, member, now).includes('reopen')} />
      </Section>
      <Section title={t('handling.section.photos')}>
        <CasePhotos item={item} />
      </Section>
      <OtherOpenCases item={item} />
      <Section title={t('handling.section.report')}>
        <ReportFacts item={item} />
        <VehicleLink item={item} />
      </Section>
      <Section title={t('handling.section.timeline')}>
        <Card>
          <Timeline
            label={t('handling.section.timeline')}
            events={item.events}
            newEvents={newEvents}
            now={now}
          />
        </Card>
        <Fingerprint item={item} />
      </Section>
    </CaseFrame>
  );
}
