import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fromLatLngPair } from '@domain/geo';
import { getFeatureType, type MapFeature } from '@domain/mapFeatures';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { InfoLine } from '@/components/atoms/InfoLine';
import { FeatureIcon } from '@/components/molecules/FeatureIcon';
import { ListRow } from '@/components/molecules/ListRow';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

import { FeatureActions } from './FeatureActions';

type Props = {
  feature: MapFeature;
  onClose: () => void;
  onEdit: MapTools['editFeature'];
};

export function FeatureCard({ feature, onClose, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatDateTime } = useFormatters();
  const isUnsent = useIsUnsent(feature.id);
  const operation = useRow('operations', feature.operation_id);
  const creatorName = useRow('members', feature.created_by)?.full_name ?? t('common.formerMember');
  const type = getFeatureType(feature);
  const position = feature.kind === 'marker' ? feature.coords[0] : undefined;
  const location = [feature.address, position && formatCoordinates(fromLatLngPair(position))]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card aria-label={feature.label} tone={isUnsent ? 'warning' : undefined}>
      <ListRow
        leading={<FeatureIcon type={type} />}
        subtitle={t(`mapTools.types.${type}`)}
        title={feature.label}
        trailing={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      />
      {location !== '' && <InfoLine icon={MapPin} text={location} />}
      {operation && <InfoLine icon={Siren} text={operation.title} />}
      {isUnsent ? (
        <InfoLine color="warning" icon={Clock} text={t('common.unsent')} />
      ) : (
        <InfoLine icon={Clock} text={`${formatDateTime(feature.created_at)} · ${creatorName}`} />
      )}
      <FeatureActions feature={feature} onEdit={onEdit} />
    </Card>
  );
}
