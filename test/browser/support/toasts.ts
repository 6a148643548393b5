import type { BrowserContext } from '@playwright/test';

// react-native-flash-message animates the inline opacity and offset of each toast's container.
const TOAST_SELECTOR = '[style*="opacity"][style*="translateY"]:has([aria-live])';

/** A toast fades on its own timer, and axe must not measure its contrast halfway. */
export const OPAQUE_TOAST_CSS = `${TOAST_SELECTOR} { opacity: 1 !important; }`;

/** A push's toast slides in at any moment, and would take the release of a click under it. */
export async function disableToastPresses(context: BrowserContext) {
  await context.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, `${TOAST_SELECTOR}:has(button) * { pointer-events: none !important; }`);
}
