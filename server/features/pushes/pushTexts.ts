import type { TFunction } from 'i18next';

import { LOCALES, type Locale } from '@domain/members';
import type { PushText } from '@domain/pushes';
import { createI18n } from '@translations/index';
import type { WriteContext } from '@server/core/context';

export type PushTextFormatter = (t: TFunction) => PushText;

type LocalizedTexts = (readonly [Locale, PushText])[];

const i18n = createI18n('en');
const textCacheByWrite = new WeakMap<WriteContext, Map<string, LocalizedTexts>>();

/** Cached for the duration of one write: formatting costs more than storing a push. */
export function formatPushTexts(
  context: WriteContext,
  cacheKey: string,
  formatText: PushTextFormatter,
): LocalizedTexts {
  const cache = textCacheByWrite.get(context) ?? new Map<string, LocalizedTexts>();
  const texts =
    cache.get(cacheKey) ??
    LOCALES.map((locale) => [locale, formatText(i18n.getFixedT(locale))] as const);
  textCacheByWrite.set(context, cache.set(cacheKey, texts));
  return texts;
}
