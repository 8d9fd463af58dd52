import { CATEGORY_KINDS, type CategoryKind } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import type { ChosenCategory } from '@/lib/report/draft';
import type { ReportForm } from '@/lib/report/form';
import { useMarks } from '@/lib/theme/marks';
import { Choices } from '../common/Choices';
import { namedOption } from '../common/options';
import { Select } from '../common/Select';

// Up to this many stay in view and take one tap. More would bury the screen, so they go in the picker.
const MOST_IN_VIEW = 8;

type Choice = Pick<ReportForm, 'kind' | 'category'>;

interface Props {
  categories: ChosenCategory[];
  value: Choice;
  onChange: (choice: Choice) => void;
  errors: Partial<Record<keyof Choice, string>>;
}

export function CategoryFields({ categories, value, onChange, errors }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const under = (kind: CategoryKind | null): ChosenCategory[] =>
    categories.filter((each) => each.kind === kind);
  const kinds = CATEGORY_KINDS.filter((kind) => under(kind).length > 0);
  const offered = under(value.kind);
  const Control = offered.length > MOST_IN_VIEW ? Select : Choices;

  function chooseKind(kind: CategoryKind): void {
    const [first = null, ...others] = under(kind);
    if (kind !== value.kind) onChange({ kind, category: others.length === 0 ? first : null });
  }

  return (
    <>
      <Choices
        label={t('report.kind')}
        options={kinds.map((kind) => ({ ...marks.kind(kind), value: kind }))}
        value={value.kind}
        onChange={chooseKind}
        error={errors.kind}
      />
      {offered.length > 0 && (
        <Control
          label={t('report.category')}
          options={offered.map(namedOption)}
          value={value.category?.id ?? null}
          onChange={(id: string | null) =>
            onChange({ kind: value.kind, category: offered.find((each) => each.id === id) ?? null })
          }
          error={errors.category}
        />
      )}
    </>
  );
}
