import { DESCRIPTION_LENGTH } from '@vehicle-cases/domain';
import { useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Choices } from '@/components/common/Choices';
import { TextField } from '@/components/common/TextField';
import { LocationField } from '@/components/report/LocationField';
import { SafetyCard } from '@/components/report/SafetyCard';
import { useTranslation } from '@/lib/i18n';
import type { ReportForm } from '@/lib/report/form';
import { formTitle } from '@/lib/report/format';
import { changeForm } from '@/store/report/form';
import { usePhotoImport } from '@/store/report/photos';
import { findPosition, usePositionSearch } from '@/store/report/position';
import { PhotosField } from './PhotosField';
import { StepFrame } from './StepFrame';
import { useStepCheck } from './use-step-check';

interface Props {
  form: ReportForm;
  /** Opens scrolled to the photos. */
  atPhotos: boolean;
  onBack: () => void;
  onNext: () => void;
}

export function DetailsStep({ form, atPhotos, onBack, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const { errors, passes } = useStepCheck(form);
  const preparing = usePhotoImport((state) => state.picking || state.preparing > 0);
  const { search } = usePositionSearch();
  const scroll = useRef<ScrollView>(null);
  const photosHeight = useRef(atPhotos ? 0 : Infinity);

  // On a small phone, a new photo or a word about the camera would appear out of sight.
  function revealPhotos({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > photosHeight.current) scroll.current?.scrollToEnd();
    photosHeight.current = layout.height;
  }

  return (
    <StepFrame
      form={form}
      onBack={onBack}
      scrollRef={scroll}
      primary={{ label: t('common.next'), busy: preparing, onPress: () => passes() && onNext() }}
    >
      <AppText variant="titleMedium" bold>
        {formTitle(form, t)}
      </AppText>
      <Choices
        label={t('report.drivableQuestion')}
        options={[
          { value: 'yes', label: t('common.yes'), icon: 'car' },
          { value: 'no', label: t('common.no'), icon: 'car-off' },
        ]}
        value={form.drivable === null ? null : form.drivable ? 'yes' : 'no'}
        onChange={(answer) => changeForm({ drivable: answer === 'yes' })}
        error={errors.drivable}
      />
      {form.drivable === false && <SafetyCard />}
      <TextField
        multiline
        label={t('report.description')}
        placeholder={t('report.descriptionHint')}
        limit={DESCRIPTION_LENGTH.max}
        value={form.description}
        onChange={(description) => changeForm({ description })}
        error={errors.description}
      />
      <TextField
        label={t('report.odometerField')}
        inputMode="numeric"
        value={form.odometer}
        onChange={(odometer) => changeForm({ odometer })}
        error={errors.odometer}
      />
      <LocationField
        value={form}
        search={search}
        onFind={findPosition}
        onChange={changeForm}
        error={errors.location_text}
      />
      <View onLayout={revealPhotos}>
        <PhotosField photos={form.photos} />
      </View>
    </StepFrame>
  );
}
