import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@domain/geo';
import { getUnitPosition } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { VirtualList } from '@/components/molecules/VirtualList';
import { TargetRow } from '@/components/organisms/TargetRow';
import { UnitRow } from '@/components/organisms/UnitRow';
import { TARGETS_SOURCE_ID } from '@/hooks/map/sources/useTargetsSource';
import { UNITS_SOURCE_ID } from '@/hooks/map/sources/useUnitsSource';
import { useBearingFormatter } from '@/hooks/map/useBearingFormatter';
import { useMapTargets, type MapTarget } from '@/hooks/map/useMapTargets';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';
import type { MapViewProps } from '@/platform/map';

type Props = Pick<MapViewProps, 'insets' | 'onPress'> & { units: readonly Unit[] };

type ListItem = MapTarget | { coordinates: Coordinates; id: string; kind: 'unit' };

/** Replaces the map where none can be drawn. A press on a row is reported as a press on its feature. */
export function BearingList({ insets, onPress, units }: Props): ReactElement {
  const { t } = useTranslation();
  const formatBearing = useBearingFormatter();
  const memberId = useCurrentMember()?.id;
  const targets = useMapTargets();

  const [firstTarget] = targets;
  const ownPosition = getUnitPosition(units.find(({ id }) => id === memberId));
  const referencePoint = ownPosition ?? firstTarget?.coordinates;
  const unitItems = units.flatMap((unit): ListItem[] => {
    const coordinates = getUnitPosition(unit);
    return coordinates ? [{ coordinates, id: unit.id, kind: 'unit' }] : [];
  });

  function describeReferencePoint(): string {
    if (ownPosition) {
      return t('map.bearingsFromOwnPosition');
    }
    return firstTarget
      ? t('map.bearingsFromTarget', { title: firstTarget.title })
      : t('units.emptyHint');
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    const { coordinates, id, kind } = item;
    const sourceId = kind === 'unit' ? UNITS_SOURCE_ID : TARGETS_SOURCE_ID;
    const rowProps = {
      bearing: referencePoint && formatBearing(referencePoint, coordinates),
      onPress: () => onPress?.({ coordinates, hits: [{ featureId: id, sourceId }] }),
    };
    return kind === 'unit' ? (
      <UnitRow {...rowProps} memberId={id} />
    ) : (
      <TargetRow {...rowProps} target={item} />
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: insets?.bottom, paddingTop: insets?.top }]}>
      <VirtualList
        data={[...targets, ...unitItems]}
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
