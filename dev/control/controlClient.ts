import axios from 'axios';

import type { DemoState, FrameName, FrameState, GpsRequest, GpsSample } from './demoState';

const http = axios.create({ baseURL: '/demo' });

export async function fetchGpsSample(request: GpsRequest): Promise<GpsSample> {
  const { data } = await http.post<GpsSample>('/gps', request);
  return data;
}

export async function patchFrame(name: FrameName, patch: Partial<FrameState>): Promise<void> {
  await http.patch(`/frames/${name}`, patch);
}

export async function postReset(): Promise<void> {
  await http.post('/reset', {});
}

export async function postSimulatedSos(): Promise<void> {
  await http.post('/sos', {});
}

/** Calls `onState` with the current state and after each change. Reconnects by itself. */
export function watchDemoState(
  onState: (state: DemoState) => void,
  onDisconnect?: () => void,
): () => void {
  const source = new EventSource('/demo/state');
  source.addEventListener('message', ({ data }: MessageEvent<string>) => {
    onState(JSON.parse(data) as DemoState);
  });
  source.addEventListener('error', () => onDisconnect?.());
  return () => {
    source.close();
  };
}
