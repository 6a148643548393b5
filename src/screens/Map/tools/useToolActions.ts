import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pentagon from 'lucide-react-native/icons/pentagon';
import { useTranslation } from 'react-i18next';

import type { MapTools } from '@/hooks/map/useMapTools';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenOperations } from '@/hooks/operations/useOperations';
import { useOpenRollCall } from '@/hooks/rollCalls/useOpenRollCall';

export interface ToolAction {
  /** Shown in the menu, but not in the toolbar. */
  hint: string;
  icon: LucideIcon;
  isDrawingTool?: boolean;
  label: string;
  onPress: () => void;
}

/** The entries of a wide window's toolbar, and of a phone's Tools menu. */
export function useToolActions({ startFeature }: MapTools): ToolAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRollCall = useOpenRollCall();
  const operations = useOpenOperations();
  const onlyOperation = operations.length === 1 ? operations[0] : undefined;

  return [
    {
      hint: t('mapTools.actions.markerHint'),
      icon: MapPin,
      isDrawingTool: true,
      label: t('mapTools.actions.marker'),
      onPress: () => startFeature('marker'),
    },
    {
      hint: t('mapTools.actions.perimeterHint'),
      icon: Pentagon,
      isDrawingTool: true,
      label: t('mapTools.actions.perimeter'),
      onPress: () => startFeature('perimeter'),
    },
    {
      hint: t('mapTools.actions.alertHint'),
      icon: Megaphone,
      label: t('mapTools.actions.alert'),
      onPress: () => navigation.navigate('NewAlert'),
    },
    {
      hint: t('rollCalls.toolHint'),
      icon: ListChecks,
      label: t('rollCalls.title'),
      onPress: onlyOperation
        ? () => void openRollCall(onlyOperation)
        : () => navigation.navigate('NewRollCall'),
    },
    {
      hint: t('alerts.evacuation.toolHint'),
      icon: LogOut,
      label: t('alerts.evacuation.action'),
      onPress: () =>
        navigation.navigate('Evacuate', onlyOperation && { operationId: onlyOperation.id }),
    },
  ];
}
