import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme/colors';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { FONT_FAMILY } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  icon?: LucideIcon;
  label: string;
  tone?: Tone;
};

export function Pill({ icon, label, tone = 'neutral' }: Props): ReactElement {
  const { colors } = useAppearance();
  return (
    <View style={styles.container}>
      <View
        style={[styles.pill, { backgroundColor: colors.tint[tone], borderColor: colors[tone] }]}
      >
        {icon && <Icon color={tone} icon={icon} size="small" />}
        <AppText align="center" color={tone} style={styles.label} variant="caption">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content's width inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  label: { fontFamily: FONT_FAMILY.semiBold },
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
