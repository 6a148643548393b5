import { TextInput, type ScrollView } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';

/** Scrolls down if the focused input is inside `scrollView` and ends below its visible part. */
export function revealFocusedInput(
  scrollView: ScrollView,
  offsetY: number,
  viewportHeight: number,
): void {
  // The types omit null, which means that no input is focused.
  const input = TextInput.State.currentlyFocusedInput() as null | TextInput;
  const container = scrollView.getNativeScrollRef();
  if (input === null || container === null) {
    return;
  }
  // measureLayout ignores the scroll offset, and does not call back for an input outside `container`.
  input.measureLayout(container, (_left, top, _width, height) => {
    const y = Math.min(top, top + height + SPACING.lg - viewportHeight);
    if (y > offsetY) {
      scrollView.scrollTo({ y });
    }
  });
}
