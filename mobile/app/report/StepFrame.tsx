import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, type ScrollView } from 'react-native';
import type { ButtonProps } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { StepBar } from '@/components/report/StepBar';
import { STEPS, type ReportForm } from '@/lib/report/form';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';

interface Props {
  form: ReportForm;
  /** Goes to the step before. Without it, going back leaves the form. */
  onBack?: () => void;
  primary?: ButtonProps;
  /** Just above the buttons. */
  notice?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function StepFrame({ form, onBack, primary, notice, scrollRef, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Report'>['navigation']>();
  const { step, refusal } = form;
  const place = { step: STEPS.indexOf(step) + 1, total: STEPS.length, name: t(`report.steps.${step}`) };
  const later = { label: t('report.later'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) };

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
      {notice}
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
      {children}
    </ScreenFrame>
  );
}
