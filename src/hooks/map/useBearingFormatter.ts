import { useTranslation } from 'react-i18next';

import { getCompassPoint } from '@domain/compass';
import { getBearingDegrees, getDistanceMeters, type Coordinates } from '@domain/geo';
import { useFormatters } from '@/hooks/text/useFormatters';

/** The returned function gives text such as "1.8 km northeast (42°)". */
export function useBearingFormatter(): (from: Coordinates, to: Coordinates) => string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (from, to) => {
    const meters = Math.round(getDistanceMeters(from, to));
    if (meters === 0) {
      return formatDistance(meters);
    }
    const degrees = Math.round(getBearingDegrees(from, to)) % 360;
    return t('map.bearing', {
      degrees,
      direction: t(`map.compass.${getCompassPoint(degrees)}`),
      distance: formatDistance(meters),
    });
  };
}
