import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '@/lib/i18n';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { ButtonPair } from './ButtonPair';
import { Dialog } from './Dialog';

interface Props {
  open: boolean;
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props): ReactElement {
  const { open, title, message, confirm, cancelLabel, onCancel, children } = props;
  const { t } = useTranslation();
  const cancel = { label: cancelLabel ?? t('common.cancel'), onPress: onCancel };
  return (
    <Dialog
      open={open}
      title={title}
      onClose={onCancel}
      buttons={<ButtonPair secondary={cancel} primary={confirm} />}
    >
      <AppText variant="bodyLarge">{message}</AppText>
      {children}
    </Dialog>
  );
}
