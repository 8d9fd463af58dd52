import { useState, type ReactElement } from 'react';
import type { ReportPart } from '@/components/report/ReportSummary';
import type { ReportForm } from '@/lib/report/form';
import { changeForm, useReportForm } from '@/store/report-form';
import { DetailsStep } from './DetailsStep';
import { ReviewStep } from './ReviewStep';
import { SubjectStep } from './SubjectStep';

export function ReportScreen(): ReactElement {
  const current = useReportForm();
  // Submitting empties the form at once. What was submitted stays on screen until the outcome is known.
  const [submitted, setSubmitted] = useState<ReportForm | null>(null);
  const [atPhotos, setAtPhotos] = useState(false);
  const form = submitted ?? current;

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
      return <ReviewStep form={form} onEdit={open} onSubmitted={() => setSubmitted(form)} />;
  }
}
