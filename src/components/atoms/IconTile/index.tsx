import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme/colors';
import { RADIUS } from '@/assets/theme/metrics';
import { Icon } from '@/components/atoms/Icon';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  icon: LucideIcon;
  size?: 'large' | 'regular';
  tone?: Tone;
};

export function IconTile({ icon, size = 'regular', tone = 'accent' }: Props): ReactElement {
  const { colors } = useAppearance();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors.tint[tone] }]}>
      <Icon color={tone} icon={icon} size={size === 'large' ? 'extraLarge' : 'regular'} />
    </View>
  );
}

const styles = StyleSheet.create({
  large: { borderRadius: RADIUS.sheet, height: 72, width: 72 },
  regular: { borderRadius: RADIUS.control, height: 44, width: 44 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
