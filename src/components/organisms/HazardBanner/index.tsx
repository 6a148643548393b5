import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/molecules/Banner';
import { useHazardStays } from '@/hooks/hazards/useHazardStays';

export function HazardBanner(): null | ReactElement {
  const { t } = useTranslation();
  const labels = useHazardStays().map(({ label }) => label);
  return labels.length === 0 ? null : (
    <Banner
      icon={TriangleAlert}
      message={t('hazards.inside', { label: labels.join(', ') })}
      shape="strip"
      size="small"
      tone="danger"
    />
  );
}
