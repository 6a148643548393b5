import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@domain/members';

import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance that is ready at once: both languages are bundled. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    fallbackLng: 'en',
    initAsync: false,
    // The output is plain text. A caller that builds HTML escapes it there.
    interpolation: { escapeValue: false },
    lng: locale,
    resources: { en: { translation: en }, tr: { translation: tr } },
  });
  return instance;
}
