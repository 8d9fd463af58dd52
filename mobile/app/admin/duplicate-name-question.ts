import { foldText } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { Question } from '@/components/common/use-question';

interface Named {
  id: string;
  name: string;
  active: boolean;
}

/** Names need not be unique, but two alike cannot be told apart in a picker. Null unless this save makes such a pair. */
export function duplicateNameQuestion(
  rows: Named[],
  id: string,
  name: string,
  t: TFunction,
): Question | null {
  const alike = rows.filter((row) => foldText(row.name) === foldText(name));
  const [duplicate] = alike;
  if (!duplicate || alike.some((row) => row.id === id)) return null;
  return {
    title: t('admin.duplicateName.question', { name: duplicate.name }),
    message: t(duplicate.active ? 'admin.duplicateName.active' : 'admin.duplicateName.deactivated'),
    confirmLabel: t('admin.saveAnyway'),
  };
}
