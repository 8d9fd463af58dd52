import { messageText } from '@vehicle-cases/domain';
import { useState } from 'react';
import { useLanguage } from '@/lib/i18n';
import { stepProblems, type ReportForm } from '@/lib/report/form';

interface StepCheck {
  errors: Partial<Record<keyof ReportForm, string>>;
  /** Shows the step's problems, and says whether it has none. */
  passes(): boolean;
}

/** A problem is shown from when Next finds it until it is put right. */
export function useStepCheck(form: ReportForm): StepCheck {
  const language = useLanguage();
  const [found, setFound] = useState<string[]>([]);
  const problems = stepProblems(form);
  const shown = Object.entries(problems).filter(([name]) => found.includes(name));
  return {
    errors: Object.fromEntries(shown.map(([name, key]) => [name, messageText(key, language)])),
    passes() {
      const names = Object.keys(problems);
      setFound(names);
      return names.length === 0;
    },
  };
}
