import { useNavigation } from '@react-navigation/native';
import { SEVERITIES, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { CaseSummary } from '@/components/cases/CaseSummary';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { SeverityButtons } from '@/components/triage/SeverityButtons';
import { TriageBar } from '@/components/triage/TriageBar';
import { LowRatingNote, SeverityScale } from '@/components/triage/TriageNotes';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { caseTitle } from '@/lib/vehicles/name';
import { useReadWhileOpen } from '@/store/alerts/queries';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { actionFailureText } from '@/store/cases/actions';
import { CaseFrame } from '../cases/CaseFrame';
import { OtherOpenCases } from '../cases/OtherOpenCases';
import { digitShortcuts, useShortcuts } from '../frame/use-shortcuts';
import { CasePhotos } from '../report/CasePhotos';
import { CaseVehicleState } from '../vehicles/CaseVehicle';
import { AssigneeStep } from './AssigneeStep';
import { useTriageCase, type TriageCaseInput } from './use-triage-case';

export interface TriageCaseProps extends TriageCaseInput {
  subtitle: string;
  onAssigning: (assigning: boolean) => void;
}

export function TriageCase({ subtitle, onAssigning, ...input }: TriageCaseProps): ReactElement {
  const { t } = useTranslation();
  const { open, assigning } = input;
  const { version: item } = open;
  const { step, goneNotice, sender, proceed, rate, assign, forward, back } = useTriageCase(input);
  useReadWhileOpen(item.id);
  const blocked = useOffline() || sender.busy;
  useShortcuts({ arrowright: forward, s: forward, arrowleft: back, b: back }, !sender.busy);
  useShortcuts(digitShortcuts(SEVERITIES, rate), step === 'rate' && !blocked);
  return (
    <CaseFrame
      title={t('triage.title')}
      subtitle={subtitle}
      open={open}
      sender={sender}
      onArrived={proceed}
      footer={
        <>
          <Notice message={actionFailureText(sender.error)} />
          <Notice tone="blue" message={goneNotice} />
          {step === 'gone' && <Button label={t('triage.next')} onPress={forward} />}
          {step === 'rate' && <LowRatingNote item={item} />}
          {step === 'rate' && <SeverityButtons item={item} disabled={blocked} onRate={rate} />}
          <TriageBar
            onBack={back}
            forwardLabel={t('triage.skip')}
            onForward={forward}
            assigning={assigning}
            onAssigning={onAssigning}
            disabled={sender.busy}
          />
        </>
      }
    >
      {step === 'assign' ? (
        <AssigneeStep item={item} disabled={blocked} onAssign={assign} />
      ) : (
        <Report item={item} />
      )}
    </CaseFrame>
  );
}

function Report({ item }: { item: FullCase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const title = caseTitle(item);
  return (
    <>
      <ListRow
        title={title}
        detail={[item.depot_name, item.reporter_name, format.ago(item.created_at, now)].join(' · ')}
        spokenLabel={`${t('triage.openCase')} ${title}`}
        onPress={() => navigation.navigate('CaseDetail', { id: item.id })}
      />
      <CaseVehicleState shown={item} />
      <CaseSummary item={item} />
      {item.photos.length > 0 && <CasePhotos item={item} />}
      <OtherOpenCases item={item} />
      <SeverityScale item={item} now={now} />
    </>
  );
}
