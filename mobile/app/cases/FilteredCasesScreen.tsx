import { useState, type ReactElement } from 'react';
import { fromParams, toParams } from '@/lib/cases/filter-params';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../navigation/routes';
import { CaseBrowser } from './CaseBrowser';

/** The cases behind a number. Its filters live in its address. */
export function FilteredCasesScreen({ route, navigation }: ScreenProps<'FilteredCases'>): ReactElement {
  const { t } = useTranslation();
  const filters = fromParams(route.params);
  const [starting] = useState(filters);
  return (
    <CaseBrowser
      title={t('cases.list.title')}
      filters={filters}
      onChange={(changed) => navigation.setParams(toParams(changed))}
      starting={starting}
    />
  );
}
