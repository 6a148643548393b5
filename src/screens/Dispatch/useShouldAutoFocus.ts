import { useHasKeyboard } from '@/hooks/keyboard/useShortcut';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

/** True at a desk, where typing with no focused field would trigger the letter shortcuts. */
export function useShouldAutoFocus(): boolean {
  const hasKeyboard = useHasKeyboard();
  return useIsWideWindow() && hasKeyboard;
}
