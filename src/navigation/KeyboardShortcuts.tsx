import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { useHasKeyboard, useShortcut } from '@/hooks/keyboard/useShortcut';
import { ShortcutsSheet } from '@/screens/Console/ShortcutsSheet';

import { useNavigationShortcuts } from './useNavigationShortcuts';

/** Enables the navigation shortcuts, and shows the button that lists every shortcut. */
export function KeyboardShortcuts(): null | ReactElement {
  const { t } = useTranslation();
  const hasKeyboard = useHasKeyboard();
  const [isListOpen, setIsListOpen] = useState(false);
  useNavigationShortcuts();
  useShortcut('help', () => setIsListOpen(true));
  if (!hasKeyboard) {
    return null;
  }

  return (
    <>
      <IconButton
        icon={KeyboardIcon}
        label={t('desk.shortcuts.help')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && <ShortcutsSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
}
