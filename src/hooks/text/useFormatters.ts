import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@translations/formatters';

// Intl objects are slow to construct, so the rows of a list share one set.
const formattersByLanguage = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { language } = i18n;
  let formatters = formattersByLanguage.get(language);
  if (formatters === undefined) {
    formatters = createFormatters(i18n.getFixedT(language), language);
    formattersByLanguage.set(language, formatters);
  }
  return formatters;
}
