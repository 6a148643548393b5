import type { Locale } from '@domain/members';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectLocale } from '@/store/selectors/locale';

export function useLocale(): Locale {
  const languageTags = useRuntime().platform.device.getLanguageTags();
  return useStoreSelector((state) => selectLocale(state, languageTags));
}
