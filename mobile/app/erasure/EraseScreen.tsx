import { StackActions, useNavigation } from '@react-navigation/native';
import { erasureSchema, MAX_TEXT_LENGTH, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Audience } from '@/components/cases/Audience';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyCard } from '@/components/common/EmptyCard';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { ErasedContent } from '@/components/erasure/ErasedContent';
import { erasableIn, keyOf, timelineOf } from '@/lib/cases/timeline';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { useForm } from '@/store/common/form';
import { showSnackbar } from '@/store/common/snackbar';
import { eraseFromCase } from '@/store/erasure/erase';
import { OpenedCase } from '../cases/OpenedCase';
import { LeaveGuard } from '../frame/LeaveGuard';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { StoredPhotos } from '../report/CasePhotos';

export function EraseScreen({ route }: ScreenProps<'Erase'>): ReactElement {
  const { id, entry } = route.params;
  return <OpenedCase id={id}>{({ latest }) => <EraseForm item={latest} entryKey={entry} />}</OpenedCase>;
}

function EraseForm({ item, entryKey }: { item: FullCase; entryKey: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const entry = timelineOf(item.events, item.notes).find((other) => keyOf(other) === entryKey);
  const part = entry && erasableIn(entry, item.events);
  const backToCase = (): void => navigation.dispatch(StackActions.popTo('CaseDetail', { id: item.id }));
  const form = useForm({
    initial: { text: '' },
    schema: erasureSchema,
    toInput: ({ text }) => (entry?.type === 'note' ? { text, note_id: entry.id } : { text, seq: entry?.seq }),
    async onSubmit(request) {
      await eraseFromCase(item.id, request);
      showSnackbar(t('erasure.done'));
      if (navigation.isFocused()) backToCase();
    },
  });
  const heading = { title: t('erasure.title'), subtitle: t('handling.title', { number: item.number }) };

  if (!entry || !part) {
    return (
      <ScreenFrame {...heading}>
        <EmptyCard
          icon="eraser"
          title={t('erasure.nothing')}
          hint={t('erasure.nothingHint')}
          action={{ label: t('erasure.toCase'), onPress: backToCase }}
        />
      </ScreenFrame>
    );
  }
  const footer = (
    <>
      <Notice message={form.error} />
      <Button
        danger
        icon="eraser"
        label={t('erasure.confirm')}
        busy={form.busy}
        disabled={offline}
        onPress={form.submit}
      />
    </>
  );
  return (
    <ScreenFrame {...heading} footer={footer}>
      <ErasedContent entry={entry} part={part}>
        {entry.type === 'photo_added' && (
          <StoredPhotos photos={item.photos.filter(({ id }) => id === entry.to_value)} />
        )}
      </ErasedContent>
      <AppText>{t('erasure.stays')}</AppText>
      <Audience readers={part === 'note' ? 'onlyStaff' : 'seenByReporter'} />
      <TextField
        label={t('erasure.reason')}
        hint={t('erasure.reasonHint')}
        multiline
        limit={MAX_TEXT_LENGTH}
        readOnly={form.busy}
        {...form.field('text')}
      />
      <LeaveGuard when={form.changed && !form.busy} />
    </ScreenFrame>
  );
}
