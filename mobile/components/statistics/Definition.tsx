import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { useTranslation } from '@/lib/i18n';
import type { EnglishTexts } from '@/lib/locales';

export type FigureName = keyof EnglishTexts['statistics']['figure'];

/** The button beside a figure that says how it is worked out. */
export function Definition({ figure }: { figure: FigureName }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t(`statistics.figure.${figure}`);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon="information-outline"
        label={t('statistics.explain', { figure: title })}
        onPress={() => setOpen(true)}
      />
      <Dialog
        open={open}
        title={title}
        onClose={close}
        buttons={<Button label={t('common.close')} onPress={close} />}
      >
        <AppText variant="bodyLarge">{t(`statistics.definition.${figure}`)}</AppText>
      </Dialog>
    </>
  );
}
