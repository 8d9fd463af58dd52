import { useEffect, useState, type ReactElement } from 'react';
import type { ReportPart } from '@/components/report/ReportSummary';
import type { ReportForm } from '@/lib/report/form';
import { changeForm, useReportForm } from '@/store/report/form';
import type { ScreenProps } from '../navigation/routes';
import { DetailsStep } from './DetailsStep';
import { ReviewStep } from './ReviewStep';
import { SubjectStep } from './SubjectStep';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const current = useReportForm();
  // Submitting empties the form at once. What was submitted stays on screen until the outcome is known.
  const [submitted, setSubmitted] = useState<ReportForm | null>(null);
  const [atPhotos, setAtPhotos] = useState(false);
  const form = submitted ?? current;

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
