import type { BrowserContext } from '@playwright/test';

// Chromium logs these itself, also when the app handles the failure.
const FAILED_REQUEST_PATTERN =
  /^(Failed to load resource|WebSocket connection to .* failed|WebSocket is already in CLOSING)/;

/** Calls `onError` with the text of each uncaught error and each console error in `context`. */
export function watchPageErrors(context: BrowserContext, onError: (text: string) => void) {
  context.on('weberror', (webError) => {
    const error = webError.error();
    onError(error.stack || error.message);
  });
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
      onError(message.text());
    }
  });
}
