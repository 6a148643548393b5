import { foldCase } from '@domain/text';

import type { Keyboard } from '../types';

const TEXT_FIELD_SELECTOR = 'input:not([type="checkbox"]), textarea';

/** Matches the typed character, not the key's position, so that it holds in every keyboard layout. */
export function createBrowserKeyboard(): Keyboard {
  let bindings: { key: string; listener: () => void }[] = [];

  function handleKey(event: KeyboardEvent): void {
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (hasModifier || event.repeat || document.querySelector('[aria-modal="true"]')) {
      return;
    }
    if (event.target instanceof HTMLElement && event.target.matches(TEXT_FIELD_SELECTOR)) {
      if (event.key === 'Escape') {
        event.target.blur();
      }
      return;
    }
    const binding = bindings.find(({ key }) => key === foldCase(event.key));
    if (binding) {
      event.preventDefault();
      binding.listener();
    }
  }

  function handleKeyEvent(event: KeyboardEvent): void {
    // A dialog closes on Escape's keyup, so one opened on its keydown would close at once.
    if (event.type === (event.key === 'Escape' ? 'keyup' : 'keydown')) {
      handleKey(event);
    }
  }

  addEventListener('keydown', handleKeyEvent, { capture: true });
  addEventListener('keyup', handleKeyEvent, { capture: true });

  return {
    watchKey: (key, listener) => {
      const binding = { key, listener };
      bindings = [binding, ...bindings];
      return () => {
        bindings = bindings.filter((candidate) => candidate !== binding);
      };
    },
  };
}
