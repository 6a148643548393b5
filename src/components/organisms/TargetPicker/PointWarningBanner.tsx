import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { Banner } from '@/components/molecules/Banner';
import { usePointWarning } from '@/hooks/map/usePointWarning';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = {
  /** Only a typed point can have its latitude and longitude swapped. */
  isTyped: boolean;
  onSwap: (point: Coordinates) => void;
  point: Coordinates;
};

export function PointWarningBanner({ isTyped, onSwap, point }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const warning = usePointWarning(point);
  if (warning === null) {
    return null;
  }
  const distance = formatDistance(warning.distanceMeters);
  const { swappedPoint } = warning;
  return isTyped && swappedPoint ? (
    <Banner
      action={{ label: t('map.picker.swap'), onPress: () => onSwap(swappedPoint) }}
      message={t('map.picker.looksSwapped', { distance })}
      shape="rounded"
      tone="warning"
    />
  ) : (
    <Banner message={t('map.picker.farAway', { distance })} shape="rounded" tone="warning" />
  );
}
