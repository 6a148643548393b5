import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme/metrics';
import { FONT_FAMILY } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  count: number;
  /** Shows "N+": the real count may be higher. */
  isLowerBound?: boolean;
  tone?: 'accent' | 'danger';
};

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({
  count,
  isLowerBound = false,
  tone = 'danger',
}: Props): null | ReactElement {
  const { colors } = useAppearance();
  if (count === 0) {
    return null;
  }
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tone === 'danger' ? colors.dangerFill : colors.accentFill },
      ]}
    >
      <AppText color="onFill" maxFontSizeMultiplier={1.2} style={styles.count} variant="caption">
        {isLowerBound || count > MAX_DISPLAYED_COUNT
          ? `${Math.min(count, MAX_DISPLAYED_COUNT)}+`
          : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: 6,
  },
  count: { fontFamily: FONT_FAMILY.bold },
});
