import './fonts.css';
import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import type { Platform } from '@/platform/types';
import { createRuntime } from '@/runtime/createRuntime';
import type { Runtime } from '@/runtime/types';

/** Starts the runtime and renders the app into the page's `#root` element. */
export function mountApp(platform: Platform): Runtime {
  const rootElement = document.querySelector('#root');
  if (rootElement === null) {
    throw new Error('Cannot mount the app: the page has no #root element');
  }
  const runtime = createRuntime(platform);
  setDocumentLanguage(runtime.i18n.language);
  runtime.i18n.on('languageChanged', setDocumentLanguage);
  createRoot(rootElement).render(<App runtime={runtime} />);
  return runtime;
}

// Screen readers choose their pronunciation by this attribute.
function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
