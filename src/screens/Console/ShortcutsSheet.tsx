import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Pill } from '@/components/atoms/Pill';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { KEY_BY_SHORTCUT, type Shortcut } from '@/hooks/keyboard/useShortcut';
import { useHasRole } from '@/hooks/session/useCurrentMember';

type Props = { onClose: () => void };

const DISPATCHER_SHORTCUTS = ['newTask', 'newOperation', 'marker', 'perimeter', 'alert'] as const;
const MEMBER_SHORTCUTS = ['search', 'follow', 'recenter', 'close', 'help'] as const;

function formatKey(shortcut: Shortcut): string {
  return shortcut === 'close' ? 'Esc' : KEY_BY_SHORTCUT[shortcut].toUpperCase();
}

export function ShortcutsSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  const shortcuts = [...(isDispatcher ? DISPATCHER_SHORTCUTS : []), ...MEMBER_SHORTCUTS];
  const rows = [
    {
      key: `${formatKey('openMap')}–${formatKey('openSettings')}`,
      label: t('desk.shortcuts.tabs'),
    },
    ...shortcuts.map((shortcut) => ({
      key: formatKey(shortcut),
      label: t(`desk.shortcuts.${shortcut}`),
    })),
  ];

  return (
    <BottomSheet onClose={onClose} title={t('desk.shortcuts.help')} visible>
      {rows.map(({ key, label }) => (
        <View key={key} style={styles.row}>
          <AppText style={styles.label}>{label}</AppText>
          <Pill label={key} />
        </View>
      ))}
      <AppText color="mutedText" variant="caption">
        {t('desk.mapKeysHint')}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
});
