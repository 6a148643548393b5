import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, SPACING } from '@/assets/theme/metrics';
import { BrandMark } from '@/components/atoms/BrandMark';
import { SosStatusBanner } from '@/components/organisms/SosBanner/SosStatusBanner';
import { SosButton } from '@/components/organisms/SosButton';
import { useOpenSos } from '@/hooks/sos/useOpenSos';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = { hasStatus: boolean };

/** Keeps the SOS button, and the state of the member's own SOS, available above an interruption. */
export function SosBar({ hasStatus }: Props): ReactElement {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const { ownSos } = useOpenSos();
  const padding = {
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
    paddingTop: insets.top + SPACING.sm,
  };
  return (
    <View style={[styles.bar, padding, { backgroundColor: colors.page }]}>
      {ownSos && hasStatus ? (
        <View style={styles.status}>
          <SosStatusBanner size="small" sos={ownSos} />
        </View>
      ) : (
        <BrandMark size={32} />
      )}
      <SosButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
  },
  status: { flex: 1, maxWidth: MAX_DIALOG_WIDTH },
});
