import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '@/assets/theme/colors';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';

type Props = {
  color?: ForegroundColor;
  icon: LucideIcon;
  /** Defaults to `color`, or to the muted shade if that is unset. */
  iconColor?: ForegroundColor;
  maxLines?: number;
  size?: 'regular' | 'small';
  text: string;
};

export function InfoLine({
  color,
  icon,
  iconColor,
  maxLines,
  size = 'regular',
  text,
}: Props): ReactElement {
  return (
    <View style={[styles.row, styles[size]]}>
      <Icon color={iconColor ?? color ?? 'mutedText'} icon={icon} size={size} />
      <AppText
        color={color}
        numberOfLines={maxLines}
        variant={size === 'small' ? 'caption' : 'body'}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { gap: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  small: { gap: SPACING.sm },
});
