import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { OutboxCard } from '@/components/report/OutboxCard';
import { UnfinishedCard } from '@/components/report/UnfinishedCard';
import { draftState } from '@/lib/report/draft';
import { formOf, isBegun } from '@/lib/report/form';
import { space } from '@/lib/theme';
import { useOffline } from '@/store/connection';
import { currentOutbox, useDrafts } from '@/store/report/drafts';
import { discardForm, replaceForm, useReportForm } from '@/store/report/form';
import { useHasDrafts } from './use-has-drafts';

interface Question {
  about: 'discard' | 'replace';
  ifYes: () => void;
}

/** The member's reports that have not reached the server: the one being filled in, then the outbox. */
export function DraftList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, sending } = useDrafts();
  const form = useReportForm();
  const offline = useOffline();
  const [question, setQuestion] = useState<Question | null>(null);
  const [failed, setFailed] = useState(false);
  if (!useHasDrafts()) return null;

  function perform(change: () => void): void {
    setQuestion(null);
    setFailed(false);
    try {
      change();
    } catch {
      setFailed(true);
    }
  }

  function edit(id: string): void {
    const open = (): void => {
      currentOutbox().withdraw(id, (draft) => replaceForm(formOf(draft)));
      navigation.navigate('Report');
    };
    if (isBegun(form)) setQuestion({ about: 'replace', ifYes: open });
    else perform(open);
  }

  return (
    <View style={styles.list}>
      <Notice message={failed ? t('report.drafts.failed') : null} />
      {isBegun(form) && (
        <UnfinishedCard
          form={form}
          onContinue={() => navigation.navigate('Report')}
          onDiscard={() => setQuestion({ about: 'discard', ifYes: discardForm })}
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
            onDiscard={() => setQuestion({ about: 'discard', ifYes: () => currentOutbox().discard(id) })}
            onDropPhoto={(photoId) => perform(() => currentOutbox().dropPhoto(id, photoId))}
          />
        );
      })}
      {question && (
        <ConfirmDialog
          open
          title={t(`report.drafts.${question.about}Title`)}
          message={t(`report.drafts.${question.about}Message`)}
          confirm={{
            label: t(`report.drafts.${question.about}`),
            danger: true,
            onPress: () => perform(question.ifYes),
          }}
          onCancel={() => setQuestion(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
