import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { useMapTargets } from '@/hooks/map/useMapTargets';

type Props = {
  /** A formatted distance and direction. */
  bearing?: string;
  onPress: () => void;
  /** The id of an open operation or an unfinished task. */
  targetId: string;
};

export function TargetRow({ bearing, onPress, targetId }: Props): null | ReactElement {
  const { t } = useTranslation();
  const target = useMapTargets().find(({ id }) => id === targetId);
  if (target === undefined) {
    return null;
  }

  return (
    <ListRow
      leading={<IncidentIcon type={target.type} />}
      onPress={onPress}
      subtitle={[bearing, t(`map.targetKind.${target.kind}`)].filter(Boolean).join(' · ')}
      title={target.title}
    />
  );
}
