import { useTranslation } from 'react-i18next';

import type { AreaBounds } from '@domain/offlineAreas';

import { useSubmitOnce } from '../dispatch/useSubmitOnce';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { displayToast } from '../toasts/displayToast';
import type { ConfiguredOfflineMaps } from './useOfflineMaps';

interface AreaDownload {
  isStarting: boolean;
  startDownload: (title: string, bounds: AreaBounds) => void;
}

/** Starts one download, then opens the list that shows its progress. */
export function useAreaDownload(
  offlineMaps: ConfiguredOfflineMaps,
  onStarted: () => void,
): AreaDownload {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    onStarted();
    navigation.navigate('OfflineMaps');
  });

  async function saveArea(title: string, bounds: AreaBounds): Promise<boolean> {
    try {
      await offlineMaps.saveArea(title, bounds);
      return true;
    } catch {
      displayToast({ message: t('offlineMaps.startFailed'), tone: 'danger' });
      return false;
    }
  }

  return {
    isStarting: isSubmitting,
    startDownload: (title, bounds) => void submitOnce(() => saveArea(title, bounds)),
  };
}
