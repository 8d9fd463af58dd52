import {
  CATEGORY_KINDS,
  newCategorySchema,
  SEVERITIES,
  type Category,
  type CategoryKind,
} from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/admin/RecordRow';
import { Choices } from '@/components/common/Choices';
import { Select } from '@/components/common/Select';
import { TextField } from '@/components/common/TextField';
import { useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';
import { CATEGORIES } from '@/store/admin/sources';
import { useCategories } from '@/store/common/pickers';
import type { ScreenProps } from '../navigation/routes';
import { duplicateNameQuestion } from './duplicate-name-question';
import { FleetEditor, NEW } from './FleetEditor';
import { ListScreen } from './ListScreen';

type Values = Pick<Category, 'name' | 'suggested_severity'> & { kind: CategoryKind | null };

const BLANK: Values = { name: '', kind: null, suggested_severity: null };

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const open = (id: string): void => navigation.navigate('Category', { id });
  return (
    <ListScreen
      topic="categories"
      source={CATEGORIES}
      add={{ label: t('admin.categories.add'), onPress: () => open(NEW) }}
      renderRow={({ id, name, kind, suggested_severity, active }) => (
        <RecordRow
          title={name}
          detail={marks.kind(kind).label}
          icon={marks.kind(kind).icon}
          active={active}
          pills={[suggested_severity !== null && marks.severity(suggested_severity)]}
          onPress={() => open(id)}
        />
      )}
    />
  );
}

export function CategoryScreen({ route }: ScreenProps<'Category'>): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const kinds = CATEGORY_KINDS.map((value) => ({ value, ...marks.kind(value) }));
  const severities = SEVERITIES.map((value) => ({ value, label: marks.severity(value).label }));
  const { id } = route.params;
  const { data: categories = [] } = useCategories();
  const under = (kind: CategoryKind): Category[] => categories.filter((category) => category.kind === kind);
  return (
    <FleetEditor
      id={id}
      source={CATEGORIES}
      schema={newCategorySchema}
      blank={BLANK}
      valuesOf={({ name, kind, suggested_severity }) => ({ name, kind, suggested_severity })}
      nameOf={({ name }) => name}
      question={({ kind, name }) => duplicateNameQuestion(under(kind), id, name, t)}
    >
      {(form) => (
        <>
          <Choices label={t('admin.field.kind')} options={kinds} {...form.field('kind')} />
          <TextField label={t('admin.field.name')} onSubmitEditing={form.submit} {...form.field('name')} />
          <Select
            label={t('admin.field.suggested_severity')}
            hint={t('admin.categories.suggestionHint')}
            placeholder={t('admin.categories.noSuggestion')}
            options={severities}
            {...form.field('suggested_severity')}
          />
        </>
      )}
    </FleetEditor>
  );
}
