import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@translations/names';
import { RADIUS } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  name: string;
  /** A color value, such as the member's team's. */
  ringColor?: string;
};

export function Avatar({ name, ringColor = 'transparent' }: Props): ReactElement {
  const { colors } = useAppearance();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: colors.tint.accent, borderColor: ringColor }]}
    >
      <AppText allowFontScaling={false} color="accent" variant="label">
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
});
