import type { Unsubscribe } from '@/platform/types';

import type { AppStore, RootState } from './createStore';

/** Calls `listener` now, and whenever the selected value changes identity. */
export function watchSelector<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let lastValue = selector(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selector(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  });
  listener(lastValue);
  return unsubscribe;
}
