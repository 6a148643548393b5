import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { findReportCoordinates, type ReportPosition } from '@domain/reports';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useFormatters } from '@/hooks/text/useFormatters';

import { PinSheet } from './PinSheet';

type Props = {
  children?: ReactNode;
  isAuthor: boolean;
  onMovePin: (pin: Coordinates) => Promise<boolean>;
  position: ReportPosition;
};

export function PositionCard({ children, isAuthor, onMovePin, position }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const coordinates = findReportCoordinates(position);
  const source = position.position_source;

  return (
    <Card>
      {coordinates && source ? (
        <ListRow
          leading={<IconTile icon={MapPin} />}
          subtitle={formatCoordinates(coordinates)}
          title={t(`reports.position.${isAuthor ? 'forAuthor' : 'forReader'}.${source}`)}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={MapPinOff} tone="neutral" />}
          subtitle={source === 'member' ? t('reports.position.deleted') : null}
          title={t('reports.position.none')}
        />
      )}
      {isAuthor && (
        <Button
          label={t(coordinates ? 'reports.position.movePin' : 'reports.position.placePin')}
          onPress={() => setIsSheetVisible(true)}
          variant="secondary"
        />
      )}
      {children}
      {isSheetVisible && (
        <PinSheet
          initialPin={coordinates}
          onClose={() => setIsSheetVisible(false)}
          onSave={onMovePin}
        />
      )}
    </Card>
  );
}
