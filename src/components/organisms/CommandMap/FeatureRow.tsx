import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFeatureType } from '@domain/mapFeatures';
import { FeatureIcon } from '@/components/molecules/FeatureIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';

type Props = {
  /** A formatted distance and direction. */
  bearing?: string;
  featureId: string;
  onPress: () => void;
};

export function FeatureRow({ bearing, featureId, onPress }: Props): null | ReactElement {
  const { t } = useTranslation();
  const feature = useRow('features', featureId);
  const isUnsent = useIsUnsent(featureId);
  if (feature === undefined) {
    return null;
  }

  const type = getFeatureType(feature);
  const subtitleParts = [bearing, t(`mapTools.types.${type}`), isUnsent && t('common.unsent')];
  return (
    <ListRow
      leading={<FeatureIcon type={type} />}
      onPress={onPress}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      title={feature.label}
    />
  );
}
