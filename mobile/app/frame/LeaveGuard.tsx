import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { confirmBeforeUnload } from '@/lib/device/before-unload';
import { useTranslation } from '@/lib/i18n';

/** Asks before a screen with unsaved text is left. Switch it off while saving, so that success can leave. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => (when ? confirmBeforeUnload() : undefined), [when]);

  function discard(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      open={leaving !== null}
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirm={{ label: t('common.leave.discard'), danger: true, onPress: discard }}
      cancelLabel={t('common.leave.stay')}
      onCancel={() => setLeaving(null)}
    />
  );
}
