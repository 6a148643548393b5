import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DIALOG_WIDTH, RADIUS, SPACING } from '@/assets/theme/metrics';
import { ConnectionBanner } from '@/components/organisms/ConnectionBanner';
import { HazardBanner } from '@/components/organisms/HazardBanner';
import { SosBanner } from '@/components/organisms/SosBanner';
import { useHazardStays } from '@/hooks/hazards/useHazardStays';
import { useOpenSos } from '@/hooks/sos/useOpenSos';

import { OperationBanner } from './OperationBanner';

/** An SOS or a hazard warning replaces the operation's banner, to keep the map visible. */
export function MapBanners(): ReactElement {
  const { ownSos, receivedSos } = useOpenSos();
  const hasOpenSos = ownSos !== undefined || receivedSos.length > 0;
  const isInHazardZone = useHazardStays().length > 0;

  return (
    <View style={styles.banners}>
      {!hasOpenSos && !isInHazardZone && <OperationBanner />}
      <View style={styles.statuses}>
        <SosBanner />
        <HazardBanner />
        <ConnectionBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    gap: SPACING.sm,
    maxWidth: MAX_DIALOG_WIDTH - 2 * SPACING.lg,
    pointerEvents: 'box-none',
    width: '100%',
  },
  statuses: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
