import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fromLatLngPair, type Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { MAX_CONTENT_WIDTH, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { VirtualList } from '@/components/molecules/VirtualList';
import { MARKERS_SOURCE_ID } from '@/hooks/map/sources/useMarkersSource';
import { OPERATIONS_SOURCE_ID } from '@/hooks/map/sources/useOperationsSource';
import { TASKS_SOURCE_ID } from '@/hooks/map/sources/useTasksSource';
import { UNITS_SOURCE_ID } from '@/hooks/map/sources/useUnitsSource';
import { useBearingFormatter } from '@/hooks/map/useBearingFormatter';
import { useMapFeatures } from '@/hooks/map/useMapFeatures';
import { useMapTargets } from '@/hooks/map/useMapTargets';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';
import type { MapViewProps } from '@/platform/map';

import { renderHitRow } from './pressableSources';

type Props = Pick<MapViewProps, 'insets' | 'onPress'> & { units: readonly Unit[] };

type ListItem = { coordinates: Coordinates; id: string; sourceId: string };

/** Replaces the map where none can be drawn. A press on a row is reported as a press on its feature. */
export function BearingList({ insets, onPress, units }: Props): ReactElement {
  const { t } = useTranslation();
  const formatBearing = useBearingFormatter();
  const memberId = useCurrentMember()?.id;
  const targets = useMapTargets();
  const markers = useMapFeatures('marker');

  const [firstTarget] = targets;
  const ownPosition = getUnitPosition(units.find(({ id }) => id === memberId));
  const referencePoint = ownPosition ?? firstTarget?.coordinates;
  const targetItems = targets.map(({ coordinates, id, kind }) => ({
    coordinates,
    id,
    sourceId: kind === 'operation' ? OPERATIONS_SOURCE_ID : TASKS_SOURCE_ID,
  }));
  const unitItems = units.flatMap((unit): ListItem[] => {
    const coordinates = getUnitPosition(unit);
    return coordinates ? [{ coordinates, id: unit.id, sourceId: UNITS_SOURCE_ID }] : [];
  });
  const markerItems = markers.flatMap(({ coords, id }) =>
    coords.map((pair) => ({ coordinates: fromLatLngPair(pair), id, sourceId: MARKERS_SOURCE_ID })),
  );
  const padding = {
    paddingBottom: insets?.bottom,
    paddingRight: insets?.right,
    paddingTop: insets?.top,
  };

  function describeReferencePoint(): string {
    if (ownPosition) {
      return t('map.bearingsFromOwnPosition');
    }
    return firstTarget
      ? t('map.bearingsFromTarget', { title: firstTarget.title })
      : t('units.emptyHint');
  }

  function renderItem({ item }: { item: ListItem }): null | ReactElement {
    const { coordinates, id, sourceId } = item;
    const hit = { featureId: id, sourceId };
    return renderHitRow(hit, {
      bearing: referencePoint && formatBearing(referencePoint, coordinates),
      onPress: () => onPress?.({ coordinates, hits: [hit] }),
    });
  }

  return (
    <View style={[styles.container, padding]}>
      <VirtualList
        data={[...targetItems, ...unitItems, ...markerItems]}
        ListFooterComponent={
          <AppText color="mutedText" style={styles.note} variant="caption">
            {t('map.unavailable')} {describeReferencePoint()}
          </AppText>
        }
        renderItem={renderItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    marginRight: SPACING.sm,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: SPACING.lg,
  },
  note: { paddingTop: SPACING.lg },
});
