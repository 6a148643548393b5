import { createBrowserPlatform } from '@/platform/browser';

import { mountApp } from '../../web/mountApp';
import { createStreetMapView } from '../streetMap/createStreetMapView';
import { followAccountRequests } from './accountSwitch';
import { createConnectivityStandIn } from './connectivity';
import { connectFrame } from './frameLink';
import { GpsStandIn } from './gps';
import { LocalPushGateway } from './localPushGateway';
import { createPermissionStandIns } from './permissions';
import { followPushRequests } from './samplePushes';

async function startFrame(): Promise<void> {
  const link = await connectFrame();
  // Storage is per dataset, so that nothing cached or unsent outlives a reset.
  const browserPlatform = createBrowserPlatform(`kerteriz-demo-${link.datasetId}`);
  const gps = new GpsStandIn(link);
  const pushGateway = new LocalPushGateway();
  const runtime = mountApp({
    ...browserPlatform,
    ...createPermissionStandIns(link, browserPlatform),
    connectivity: createConnectivityStandIn(link),
    createPushGateway: (socket) =>
      pushGateway.wrapGateway(browserPlatform.createPushGateway(socket)),
    location: gps,
    MapView: createStreetMapView(`${location.origin}/demo/streets`),
  });
  await runtime.ready;
  followAccountRequests(link, runtime);
  followPushRequests(link, runtime, pushGateway);
  gps.startSampling(runtime.store);
}

void startFrame();
