import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LOCALES, type Locale } from '@domain/members';
import { LANGUAGE_NAMES } from '@translations/languageNames';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useLocale } from '@/hooks/settings/useLocale';

const OPTIONS = LOCALES.map((value) => ({ label: LANGUAGE_NAMES[value], value }));

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const setLocale = useCommand('setLocale');

  const changeLocale = (selectedLocale: Locale): void => {
    if (selectedLocale !== locale) {
      void setLocale(selectedLocale);
    }
  };

  return (
    <ChipGroup
      label={t('settings.language')}
      onChange={changeLocale}
      options={OPTIONS}
      value={locale}
    />
  );
}
