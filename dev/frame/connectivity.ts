import type { Connectivity } from '@/platform/types';

import type { FrameLink } from './frameLink';

/** Reports the network switch, as a phone reports airplane mode. The frame's server does the cutting. */
export function createConnectivityStandIn(link: FrameLink): Connectivity {
  return {
    watchNetwork: (_serverUrl, listener) =>
      link.watchField('isOffline', () => {
        listener(!link.getState().isOffline);
      }),
  };
}
