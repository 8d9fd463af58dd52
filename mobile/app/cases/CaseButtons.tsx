import { StackActions, useNavigation } from '@react-navigation/native';
import {
  can,
  messageText,
  offeredActions,
  statusRefusal,
  type ActionType,
  type FullCase,
} from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/cases/ActionSheet';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { checkAction, handBackBlocker } from '@/lib/cases/action-form';
import { nextStep } from '@/lib/cases/next-step';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { actionFailureText, type ActionSender } from '@/store/cases/actions';
import { useDepotFilter } from '@/store/cases/filters';
import { useMembership } from '@/store/session';
import { fieldValues } from './action-spec';
import { actionSpec } from './action-table';
import { usePdfExport } from './use-pdf-export';
import { useTakeNextButton } from './use-take-next-button';

/** The next step, filled, and the other actions behind More. */
export function CaseButtons({ item, sender }: { item: FullCase; sender: ActionSender }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMembership();
  const language = useLanguage();
  const now = useNow();
  const disabled = useOffline() || sender.busy;
  const pdf = usePdfExport(item);
  const [openedAtSeq] = useState(item.last_seq);
  const step = nextStep(item, member, openedAtSeq, now);
  const { depotId } = useDepotFilter();
  const takeNext = useTakeNextButton(step === 'take_first' ? item.depot_id : depotId, (id) => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('CaseDetail', { id }));
  });
  const [showingMore, setShowingMore] = useState(false);
  const [tried, setTried] = useState<ActionType | null>(null);

  function choose(type: ActionType): void {
    if (sender.busy) return;
    sender.reset();
    const blocked = statusRefusal(item, type, now) !== null;
    setTried(blocked ? type : null);
    if (blocked) return;
    const spec = actionSpec(type);
    if (!spec.isOneTap?.(item)) return navigation.navigate('CaseAction', { id: item.id, action: type });
    const checked = checkAction(item, { ...fieldValues(spec, item), type });
    if (checked.ok) sender.send({ shown: item, action: checked.value });
  }

  function button(type: ActionType): SheetAction {
    const { icon, label } = actionSpec(type);
    return { icon, label: label(t, item), onPress: () => choose(type) };
  }

  const exportPdf: SheetAction = {
    label: t('handling.exportPdf'),
    icon: 'file-pdf-box',
    onPress: pdf.start,
  };
  const primary =
    step === 'take_next'
      ? takeNext.button
      : step === 'take_first'
        ? { ...takeNext.button, label: t('handling.takeFirst') }
        : { ...button(step), disabled, busy: sender.busy };
  const others = offeredActions(item, member, now).filter(
    (type) => type !== step && type !== 'comment' && !(type === 'hand_back' && handBackBlocker(item, member)),
  );
  const openForm = (action: string) => (): void => navigation.navigate('CaseAction', { id: item.id, action });
  const additions: SheetAction[] = [
    ...(step === 'comment' ? [] : [button('comment')]),
    { label: t('handling.note.action'), icon: 'lock', onPress: openForm('note') },
    { label: t('handling.photo.action'), icon: 'camera', onPress: openForm('photo') },
  ];
  const more = {
    label: t('handling.more'),
    icon: 'dots-horizontal',
    onPress: () => setShowingMore(true),
  } as const;
  const refusal = tried && statusRefusal(item, tried, now);
  return (
    <>
      <Notice message={refusal ? messageText(refusal.message, language) : actionFailureText(sender.error)} />
      <Notice message={pdf.error && errorText(pdf.error)} />
      <Notice {...takeNext.notice} />
      <ButtonPair
        secondary={{ ...(can(member.role, 'handle_cases') ? more : exportPdf), disabled, busy: pdf.busy }}
        primary={primary}
      />
      {showingMore && (
        <ActionSheet
          additions={additions}
          actions={[...others.map(button), exportPdf]}
          onClose={() => setShowingMore(false)}
        />
      )}
      {pdf.dialog}
    </>
  );
}
