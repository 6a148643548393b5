import { LOCALES, type Locale } from '@domain/members';

import type { RootState } from '../createStore';
import { selectCurrentMember } from './rows';

function pickDeviceLocale(languageTags: readonly string[]): Locale {
  const supported = languageTags.flatMap((tag) =>
    LOCALES.filter((locale) => locale === tag.split('-')[0]),
  );
  return supported[0] ?? 'en';
}

/** The member's language, so that screens and pushes agree. Signed out, the device's last choice or its own. */
export function selectLocale(state: RootState, deviceLanguageTags: readonly string[]): Locale {
  return (
    selectCurrentMember(state)?.locale ??
    state.preferences.locale ??
    pickDeviceLocale(deviceLanguageTags)
  );
}
