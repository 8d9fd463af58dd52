import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import { useBulkRun } from '@/store/bulk/run';
import { progressText } from './BulkResult';

/** Leads back to a run that was left before its end, also after a restart. */
export function BulkRunNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useBulkRun((state) => state.run);
  if (!run) return null;
  return (
    <Notice
      tone="blue"
      icon="checkbox-multiple-marked-outline"
      title={`${t(`bulk.action.${run.type}`)}: ${progressText(run, t)}`}
      action={{
        label: t('bulk.show'),
        onPress: () => navigation.navigate('BulkAction', { action: run.type }),
      }}
    />
  );
}
