import { useEffect, useState } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Returns the memoized `value`, but holds back changes until a covered screen is shown again. */
export function useHeldWhileCovered<Item>(value: readonly Item[]): readonly Item[] {
  const isVisible = useIsScreenVisible();
  const [wasVisible, setWasVisible] = useState(isVisible);
  const [heldValue, setHeldValue] = useState(value);

  // Follows after the effects of the uncovered screen have run. Not `useDeferredValue`: React may
  // discard that render, and FlashList, which mutates while rendering, would keep its row indexes.
  useEffect(() => {
    const timer = setTimeout(() => setWasVisible(isVisible));
    return (): void => clearTimeout(timer);
  }, [isVisible]);

  if (isVisible && wasVisible && heldValue !== value) {
    setHeldValue(value);
  }
  return heldValue;
}
