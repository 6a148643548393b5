import type { ReactElement } from 'react';

import { useOpenReadinessOnce } from '@/hooks/readiness/useOpenReadinessOnce';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { OverviewPanel } from '../overview/OverviewPanel';
import { MapPane } from './MapPane';

/** In a wide window the map is always showing, so this tab lists what is on it. */
export function MapScreen(): ReactElement {
  useOpenReadinessOnce();
  return useIsWideWindow() ? <OverviewPanel /> : <MapPane />;
}
