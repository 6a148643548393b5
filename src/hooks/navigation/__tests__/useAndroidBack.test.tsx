import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from '../useAndroidBack';
import { ScreenVisibilityContext } from '../useIsScreenVisible';

test.each([
  { expected: true, isEnabled: true, isVisible: true },
  { expected: false, isEnabled: false, isVisible: true },
  { expected: false, isEnabled: true, isVisible: false },
])(
  'with isEnabled $isEnabled and isVisible $isVisible, back is handled: $expected',
  ({ expected, isEnabled, isVisible }) => {
    const listeners = [];
    const onBack = jest.fn();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
      listeners.push(listener);
      return { remove: jest.fn() };
    });
    renderHook(() => useAndroidBack(onBack, isEnabled), {
      wrapper: ({ children }) => (
        <ScreenVisibilityContext value={isVisible}>{children}</ScreenVisibilityContext>
      ),
    });

    expect(listeners.some((listener) => listener())).toBe(expected);
    expect(onBack).toHaveBeenCalledTimes(Number(expected));
  },
);
