import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';
import type { MapTarget } from '@/hooks/map/useMapTargets';

type Props = {
  /** A formatted distance and direction. */
  bearing?: string;
  onPress: () => void;
  target: MapTarget;
};

export function TargetRow({ bearing, onPress, target }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<IncidentIcon type={target.type} />}
      onPress={onPress}
      subtitle={[bearing, t(`map.targetKind.${target.kind}`)].filter(Boolean).join(' · ')}
      title={target.title}
    />
  );
}
