import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';

type Props = {
  title: string;
  trailing?: ReactNode;
};

export function SectionTitle({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText aria-level={2} color="mutedText" role="heading" variant="label">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
  },
});
