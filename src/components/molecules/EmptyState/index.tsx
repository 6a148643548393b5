import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme/colors';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';

type Props = {
  action?: { icon?: LucideIcon; label: string; onPress: () => void };
  hint?: string;
  icon: LucideIcon;
  title: string;
  tone?: Tone;
};

export function EmptyState({ action, hint, icon, title, tone }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size="large" tone={tone} />
      <View style={styles.texts}>
        <AppText align="center" variant="heading">
          {title}
        </AppText>
        {hint ? (
          <AppText align="center" color="mutedText">
            {hint}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  texts: { gap: SPACING.sm, maxWidth: 320, width: '100%' },
});
