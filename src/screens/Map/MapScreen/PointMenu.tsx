import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useShortcut } from '@/hooks/keyboard/useShortcut';
import type { MenuAnchor } from '@/hooks/map/useMapPressHandlers';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = {
  anchor: MenuAnchor;
  mapSize: { height: number; width: number };
  onClose: () => void;
};

const MENU_WIDTH = 240;
const MENU_HEIGHT = 4 * MIN_TOUCH_SIZE;
const PIN_CLEARANCE = 28;

/** What a dispatcher can start at a clicked point. It opens under the point, or above if it must. */
export function PointMenu({
  anchor: { coordinates, viewPoint },
  mapSize,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const navigation = useAppNavigation();
  const { tools } = useMapWorkspace();
  useShortcut('close', onClose);

  const params = { lat: String(coordinates.lat), lng: String(coordinates.lng) };
  const actions = [
    {
      icon: ClipboardList,
      label: t('mapTools.newTaskHere'),
      onPress: (): void => navigation.navigate('NewTask', params),
    },
    {
      icon: Siren,
      label: t('mapTools.newOperationHere'),
      onPress: (): void => navigation.navigate('NewOperation', params),
    },
    {
      icon: MapPin,
      label: t('desk.newMarkerHere'),
      onPress: (): void => tools.addPoint(coordinates),
    },
  ];
  const fitsBelow = viewPoint.y + PIN_CLEARANCE + MENU_HEIGHT <= mapSize.height;
  const maxLeft = mapSize.width - MENU_WIDTH - SPACING.sm;
  const position = {
    left: Math.max(SPACING.sm, Math.min(viewPoint.x - MENU_WIDTH / 2, maxLeft)),
    top: viewPoint.y + (fitsBelow ? PIN_CLEARANCE : -PIN_CLEARANCE - MENU_HEIGHT),
  };

  return (
    <Card aria-label={formatCoordinates(coordinates)} style={[styles.menu, position]} tone="accent">
      <AppText color="mutedText" variant="caption">
        {formatCoordinates(coordinates)}
      </AppText>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={styles.action}
        >
          <Icon color="accent" icon={icon} />
          <AppText variant="label">{label}</AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  menu: { gap: 0, paddingBottom: SPACING.sm, position: 'absolute', width: MENU_WIDTH, zIndex: 1 },
});
