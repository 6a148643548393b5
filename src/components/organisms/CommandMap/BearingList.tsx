import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { VirtualList } from '@/components/molecules/VirtualList';
import { OPERATIONS_SOURCE_ID } from '@/hooks/map/sources/useOperationsSource';
import { TASKS_SOURCE_ID } from '@/hooks/map/sources/useTasksSource';
import { UNITS_SOURCE_ID } from '@/hooks/map/sources/useUnitsSource';
import { useBearingFormatter } from '@/hooks/map/useBearingFormatter';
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
    <View style={[styles.container, { paddingBottom: insets?.bottom, paddingTop: insets?.top }]}>
      <VirtualList
        data={[...targetItems, ...unitItems]}
        ListHeaderComponent={<MapUnavailable hint={describeReferencePoint()} />}
        renderItem={renderItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: SPACING.lg,
    // Clears the column of buttons that floats over a map.
    paddingRight: MIN_TOUCH_SIZE + SPACING.xl,
  },
});
