import { useState, type ReactElement } from 'react';
import type { ReportForm, Step } from '@/lib/report/form';
import { changeForm, useReportForm } from '@/store/report-form';
import { DetailsStep } from './DetailsStep';
import { ReviewStep } from './ReviewStep';
import { SubjectStep } from './SubjectStep';

export function ReportScreen(): ReactElement {
  const current = useReportForm();
  // Submitting empties the form at once. What was submitted stays on screen until the outcome is known.
  const [submitted, setSubmitted] = useState<ReportForm | null>(null);
  const form = submitted ?? current;
  const go = (step: Step) => () => changeForm({ step });

  switch (form.step) {
    case 'subject':
      return <SubjectStep form={form} onNext={go('details')} />;
    case 'details':
      return <DetailsStep form={form} onBack={go('subject')} onNext={go('review')} />;
    case 'review':
      return <ReviewStep form={form} onBack={go('details')} onSubmitted={() => setSubmitted(form)} />;
  }
}
