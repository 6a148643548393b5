import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';

import { useRuntime } from '../runtime/useRuntime';
import { displayToast } from '../toasts/displayToast';

/** Null in a browser. */
export function useOpenMapsApp(): ((target: Coordinates) => void) | null {
  const { t } = useTranslation();
  const { openMapsApp } = useRuntime().platform;
  if (openMapsApp === null) {
    return null;
  }
  return (target) => {
    openMapsApp(target).catch(() => {
      displayToast({ message: t('map.noMapsApp'), tone: 'danger' });
    });
  };
}
