import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import type { ReportPart } from '@/components/report/ReportSummary';
import { isBegun, type ReportForm } from '@/lib/report/form';
import { refreshPicker } from '@/store/common/pickers';
import { changeForm, useReportForm } from '@/store/report/form';
import type { ScreenProps } from '../navigation/routes';
import { DetailsStep } from './DetailsStep';
import { ReviewStep } from './ReviewStep';
import { SubjectStep } from './SubjectStep';
import { useRetiredChoices } from './use-retired-choices';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const current = useReportForm();
  // Submitting empties the form at once. What was submitted stays on screen until the outcome is known.
  const [submitted, setSubmitted] = useState<ReportForm | null>(null);
  const [atPhotos, setAtPhotos] = useState(false);
  const form = submitted ?? current;

  // A report that is taken up again is checked against the fleet as it is now.
  useEffect(() => {
    if (isBegun(useReportForm.getState()))
      void Promise.all([refreshPicker('vehicles'), refreshPicker('categories')]);
  }, []);

  const retired = useRetiredChoices(current);
  const mustChooseAgain = current.step !== 'subject' && Boolean(retired.vehicle ?? retired.category);
  useLayoutEffect(() => {
    if (mustChooseAgain) changeForm({ step: 'subject' });
  }, [mustChooseAgain]);

  // Reloaded while it waited, the page would show a blank form and invite the same report again.
  const [reloaded] = useState(route.params?.submitted !== undefined);
  useEffect(() => {
    if (reloaded) navigation.popTo('Tabs', { screen: 'Home' });
  }, [reloaded, navigation]);

  function holdSubmitted(): void {
    setSubmitted(form);
    navigation.setParams({ submitted: 'yes' });
  }

  function open(part: ReportPart | 'review'): void {
    setAtPhotos(part === 'photos');
    changeForm({ step: part === 'photos' ? 'details' : part });
  }

  switch (form.step) {
    case 'subject':
      return <SubjectStep form={form} onNext={() => open('details')} />;
    case 'details':
      return (
        <DetailsStep
          form={form}
          atPhotos={atPhotos}
          onBack={() => open('subject')}
          onNext={() => open('review')}
        />
      );
    case 'review':
      return <ReviewStep form={form} onEdit={open} onSubmitted={holdSubmitted} />;
  }
}
