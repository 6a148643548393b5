import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetRow } from '@/components/organisms/TargetRow';
import { UnitRow } from '@/components/organisms/UnitRow';
import { UNITS_SOURCE_ID } from '@/hooks/map/sources/useUnitsSource';
import type { MapHit } from '@/hooks/map/useMapSelection';
import { useMapTargets } from '@/hooks/map/useMapTargets';

import { ListSheet } from './ListSheet';

type Props = {
  hits: readonly MapHit[];
  onClose: () => void;
  onSelect: (hit: MapHit) => void;
};

/** Asks which of several overlapping features was meant. */
export function HitsSheet({ hits, onClose, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const targets = useMapTargets();

  function renderRow(hit: MapHit): null | ReactElement {
    if (hit.sourceId === UNITS_SOURCE_ID) {
      return <UnitRow memberId={hit.featureId} onPress={() => onSelect(hit)} />;
    }
    const target = targets.find(({ id }) => id === hit.featureId);
    return target ? <TargetRow onPress={() => onSelect(hit)} target={target} /> : null;
  }

  return (
    <ListSheet
      items={hits.map((hit) => ({ ...hit, id: hit.featureId }))}
      onClose={onClose}
      renderRow={renderRow}
      title={t('map.chooseItem')}
    />
  );
}
