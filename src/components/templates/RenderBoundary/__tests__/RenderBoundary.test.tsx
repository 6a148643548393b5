import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { createI18n } from '@translations/index';

import { RenderBoundary } from '..';

let shouldThrow;
function ThrowingScreen() {
  if (shouldThrow) {
    throw new Error('Render failed');
  }
  return <Text>Screen</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <RenderBoundary>
        <ThrowingScreen />
      </RenderBoundary>
      <Text>Tab bar</Text>
    </I18nextProvider>,
  );
});
afterEach(() => jest.restoreAllMocks());

test('a render error replaces only the children of the boundary', () => {
  expect(screen.getByText('This screen could not be shown')).toBeVisible();
  expect(screen.getByText('Tab bar')).toBeVisible();
});

test('Try again renders the children again', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Screen')).toBeVisible();
});
