import type { Locale } from '@domain/members';

/** Each language is named in itself, so that its readers find it from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', tr: 'Türkçe' };
