import { useIsFocused } from '@react-navigation/native';
import { isClosed, type CaseAction, type Severity } from '@vehicle-cases/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Option } from '@/components/common/options';
import { casesPassedOver } from '@/lib/cases/action-form';
import { useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';
import { useCaseAction, type ActionSender } from '@/store/cases/actions';
import type { OpenCase } from '@/store/cases/shown-version';
import { showSnackbar } from '@/store/common/snackbar';
import { useMembership } from '@/store/session';
import { useLatestVersion, type Triage } from '@/store/triage/use-triage';

export interface TriageCaseInput {
  open: OpenCase;
  triage: Triage;
  /** Whether the user has come back to it. */
  revisited: boolean;
  /** Whether a rating is followed by the choice of an assignee. */
  assigning: boolean;
}

interface TriageCaseState {
  step: 'rate' | 'assign' | 'gone';
  /** Why there is nothing left to do on the case. */
  goneNotice: string | null;
  sender: ActionSender;
  /** Goes on from the last action, once it is known to be done. */
  proceed(): void;
  rate(severity: Severity): void;
  assign(member: Option): void;
  forward(): void;
  back?: () => void;
}

export function useTriageCase({ open, triage, revisited, assigning }: TriageCaseInput): TriageCaseState {
  const { t } = useTranslation();
  const marks = useMarks();
  const ownId = useMembership().id;
  const { version: item, showLatest } = open;
  const [rated, setRated] = useState(false);
  const assigns = assigning && item.status === 'new';
  const onDone = useRef<() => void>(undefined);
  const proceed = (): void => onDone.current?.();
  const sender = useCaseAction(item.id, proceed);

  // The screen never moves on by itself after a colleague's change: a tap on its way would rate an unread case.
  const { status, events } = useLatestVersion(item);
  const rating = events.findLast(({ type }) => type === 'severity_set');
  const colleague = !revisited && !rated && rating && rating.actor_id !== ownId ? rating.actor_name : null;
  const gone = isClosed(status) || colleague !== null;
  useEffect(() => (gone ? showLatest?.() : undefined), [gone, showLatest]);

  const closer = isClosed(status) ? events.findLast(({ type }) => type === 'status_changed') : undefined;
  const isBackFromClosing = useIsFocused() && !revisited && closer?.actor_id === ownId;
  const finish = useEffectEvent(() => triage.next('done'));
  useEffect(() => (isBackFromClosing ? finish() : undefined), [isBackFromClosing]);

  function send(action: CaseAction, confirmation: string, then: () => void): void {
    onDone.current = () => {
      showSnackbar(confirmation);
      then();
    };
    sender.send({ shown: item, action });
  }

  const common = { expected_updated_at: item.updated_at, text: null };
  const step = gone ? 'gone' : rated && assigns ? 'assign' : 'rate';
  const closedNotice = isClosed(status) ? t('triage.closed') : null;
  return {
    step,
    goneNotice: colleague === null ? closedNotice : t('triage.ratedByColleague', { name: colleague }),
    sender,
    proceed,
    rate: (to) =>
      send(
        { ...common, type: 'set_severity', to },
        t('triage.rated', { number: item.number, severity: marks.severity(to).label }),
        () => (assigns ? setRated(true) : triage.next('done')),
      ),
    assign: ({ value: to, label: name }) =>
      send(
        { ...common, type: 'assign', to, expected_passed_over: casesPassedOver(item) },
        t('triage.assigned', { number: item.number, name }),
        () => triage.next('done'),
      ),
    forward: () => triage.next(colleague !== null ? 'met' : gone || item.severity ? 'done' : 'skipped'),
    back: step === 'assign' ? () => setRated(false) : triage.back,
  };
}
