import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

/** Call it before any other Mapbox call: on Android, they throw natively until the token is set. */
export async function initializeMapbox(token: null | string): Promise<void> {
  if (token === null) {
    throw new Error('Cannot initialize the Mapbox SDK: mapbox_token is null');
  }
  await setAccessToken(token);
  setTelemetryEnabled(false);
}
