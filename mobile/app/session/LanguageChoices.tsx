import { LANGUAGES, type Language } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Choices } from '@/components/common/Choices';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { chooseLanguage } from '@/store/common/preferences';

/** Each in its own language, so that it can be found by someone who cannot read the present one. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', sv: 'Svenska' };

export function LanguageChoices(): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      hideLabel
      label={t('session.profile.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
