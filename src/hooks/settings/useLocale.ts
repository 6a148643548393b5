import type { Locale } from '@domain/members';
import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { selectLocale } from '@/store/selectors/locale';

export function useLocale(): Locale {
  const languageTags = useRuntime().platform.device.getLanguageTags();
  return useAppSelector((state) => selectLocale(state, languageTags));
}
