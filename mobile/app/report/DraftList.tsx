import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { OutboxCard } from '@/components/report/OutboxCard';
import { UnfinishedCard } from '@/components/report/UnfinishedCard';
import { useTranslation } from '@/lib/i18n';
import { draftState } from '@/lib/report/draft';
import { formOf, isBegun } from '@/lib/report/form';
import { space } from '@/lib/theme';
import { useOffline } from '@/store/api/connection';
import { currentOutbox, useDrafts } from '@/store/report/drafts';
import { discardForm, replaceForm, useFormUnsaved, useReportForm } from '@/store/report/form';

/** The member's reports that have not reached the server: the one being filled in, then the outbox. */
export function DraftList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, sending } = useDrafts();
  const form = useReportForm();
  const unsaved = useFormUnsaved();
  const offline = useOffline();
  const { ask, dialog } = useQuestion();
  const [failed, setFailed] = useState(false);
  if (!useHasDrafts()) return null;

  function perform(change: () => void): void {
    setFailed(false);
    try {
      change();
    } catch {
      setFailed(true);
    }
  }

  async function performIfSure(about: 'discard' | 'replace', change: () => void): Promise<void> {
    const sure = await ask({
      title: t(`report.drafts.${about}Title`),
      message: t(`report.drafts.${about}Message`),
      confirmLabel: t(`report.drafts.${about}`),
      danger: true,
    });
    if (sure) perform(change);
  }

  function edit(id: string): void {
    const open = (): void => {
      currentOutbox().withdraw(id, (draft) => replaceForm(formOf(draft)));
      navigation.navigate('Report');
    };
    if (isBegun(form)) void performIfSure('replace', open);
    else perform(open);
  }

  return (
    <View style={styles.list}>
      <Notice message={failed ? t('report.drafts.failed') : null} />
      {isBegun(form) && (
        <UnfinishedCard
          form={form}
          unsaved={unsaved}
          onContinue={() => navigation.navigate('Report')}
          onDiscard={() => performIfSure('discard', discardForm)}
        />
      )}
      {drafts.map((draft) => {
        const id = draft.client_id;
        return (
          <OutboxCard
            key={id}
            draft={draft}
            state={draftState(draft, { offline, sending: sending.includes(id) })}
            onSend={() => perform(() => currentOutbox().sendNow(id))}
            onEdit={() => edit(id)}
            onDiscard={() => performIfSure('discard', () => currentOutbox().discard(id))}
            onDropPhoto={(photoId) => perform(() => currentOutbox().dropPhoto(id, photoId))}
          />
        );
      })}
      {dialog}
    </View>
  );
}

/** Whether `DraftList` has anything to show. */
export function useHasDrafts(): boolean {
  const begun = useReportForm(isBegun);
  return useDrafts(({ drafts }) => drafts.length > 0) || begun;
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
