import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { BackHandler, Platform, type ScrollView } from 'react-native';
import type { ButtonProps } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { StepBar } from '@/components/report/StepBar';
import { useTranslation } from '@/lib/i18n';
import { STEPS, type ReportForm } from '@/lib/report/form';
import { useFormUnsaved } from '@/store/report/form';
import { useLostPhotoCount } from '@/store/report/photos';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { goToDrafts } from './go-to-drafts';

interface Props {
  form: ReportForm;
  /** Goes to the step before. Without it, going back leaves the form. */
  onBack?: () => void;
  primary?: ButtonProps;
  /** Just above the buttons, in place of the warning that the form is not saved. */
  notice?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function StepFrame({ form, onBack, primary, notice, scrollRef, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Report'>['navigation']>();
  const unsaved = useFormUnsaved();
  const lost = useLostPhotoCount();
  const { step, refusal } = form;
  const place = { step: STEPS.indexOf(step) + 1, total: STEPS.length, name: t(`report.steps.${step}`) };
  const later = { label: t('report.later'), onPress: () => goToDrafts(navigation) };

  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );

  const footer = primary && (
    <>
      {notice ?? <Notice message={unsaved ? t('report.storageFull') : null} />}
      <ButtonPair primary={primary} secondary={onBack && later} />
    </>
  );
  return (
    <ScreenFrame
      title={t('report.title')}
      subtitle={t('report.stepOf', place)}
      onBack={onBack}
      pinned={<StepBar step={step} />}
      scrollRef={scrollRef}
      footer={footer}
    >
      {refusal !== null && <Notice title={t('report.refusedBefore')} message={refusal} />}
      {lost > 0 && (
        <Notice tone="amber" icon="image-off" message={t('report.photos.lost', { count: lost })} />
      )}
      {children}
    </ScreenFrame>
  );
}
