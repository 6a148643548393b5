import '../../web/fonts.css';
import './layout.css';
import './controls/controls.css';

import { createRoot } from 'react-dom/client';

import { COLORS_BY_SCHEME } from '@/assets/theme/colors';

import { DemoPage } from './DemoPage';

for (const [token, color] of Object.entries(COLORS_BY_SCHEME.dark)) {
  if (typeof color === 'string') {
    document.documentElement.style.setProperty(`--${token}`, color);
  }
}

const rootElement = document.querySelector('#root');
if (rootElement === null) {
  throw new Error('Cannot mount the demo: the page has no #root element');
}
createRoot(rootElement).render(<DemoPage />);
