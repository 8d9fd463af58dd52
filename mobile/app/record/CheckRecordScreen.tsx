import type { RecordQuestion } from '@vehicle-cases/client';
import { readCheckpoint, readFingerprint } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/common/TextField';
import { useTranslation } from '@/lib/i18n';
import { useRecordCheck } from '@/store/record/check';
import { useCan } from '@/store/session';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { Verdict } from './Verdict';

export function CheckRecordScreen({ route }: ScreenProps<'CheckRecord'>): ReactElement {
  const { t } = useTranslation();
  const isManager = useCan('see_statistics');
  const [typed, setTyped] = useState('');
  const [isUnreadable, setUnreadable] = useState(false);
  const [printed, setPrinted] = useState<RecordQuestion['printed']>();
  const check = useRecordCheck(route.params.id, printed);

  function compare(): void {
    const read = readFingerprint(typed) ?? readCheckpoint(typed) ?? undefined;
    setUnreadable(!read);
    setPrinted(read);
    if (JSON.stringify(read) === JSON.stringify(printed)) void check.refetch();
  }

  return (
    <ScreenFrame title={t('record.check')}>
      {/* An earlier verdict must not stand in for a check that failed. */}
      <Loaded query={{ ...check, data: check.error ? undefined : check.data }} skeletonRows={1}>
        {(checked) => <Verdict {...checked} />}
      </Loaded>
      <AppText muted>{t('record.limit')}</AppText>
      {isManager && (
        <Section title={t('record.printed.title')}>
          <TextField
            label={t('record.printed.field')}
            hint={t('record.printed.hint')}
            error={isUnreadable ? t('record.printed.unreadable') : undefined}
            value={typed}
            onChange={setTyped}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button label={t('record.printed.compare')} busy={check.isLoading} onPress={compare} />
        </Section>
      )}
    </ScreenFrame>
  );
}
