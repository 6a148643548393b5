import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { renderHitRow } from '@/components/organisms/CommandMap/pressableSources';
import type { MapHit } from '@/hooks/map/useMapSelection';

import { ListSheet } from './ListSheet';

type Props = {
  hits: readonly MapHit[];
  onClose: () => void;
  onSelect: (hit: MapHit) => void;
};

/** Asks which of several overlapping features was meant. */
export function HitsSheet({ hits, onClose, onSelect }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ListSheet
      items={hits.map((hit) => ({ ...hit, id: hit.featureId }))}
      onClose={onClose}
      renderRow={(hit) => renderHitRow(hit, { onPress: () => onSelect(hit) })}
      title={t('map.chooseItem')}
    />
  );
}
