import { useDeferredValue, useState } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Returns the memoized `value`, but holds back changes until a covered screen is shown again. */
export function useHeldWhileCovered<Item>(value: readonly Item[]): readonly Item[] {
  const isVisible = useIsScreenVisible();
  // Follows one render later, after the effects of the uncovered screen have run.
  const wasVisible = useDeferredValue(isVisible);
  const [heldValue, setHeldValue] = useState(value);
  if (isVisible && wasVisible && heldValue !== value) {
    setHeldValue(value);
  }
  return heldValue;
}
