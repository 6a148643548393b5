import type { Unsubscribe } from '@/platform/types';

import { patchFrame, watchDemoState } from '../control/controlClient';
import { FRAME_NAMES, type DemoState, type FrameState } from '../control/demoState';

/** A frame's view of its own controls. It keeps working while the frame's network is cut. */
export interface FrameLink {
  datasetId: string;
  getState: () => FrameState;
  reportState: (patch: Partial<FrameState>) => void;
  /** Calls `listener` whenever the value of `key` changes. */
  watchField: (key: keyof FrameState, listener: () => void) => Unsubscribe;
}

/** Resolves once the demo has data. A new build or a reset reloads the frame. */
export function connectFrame(): Promise<FrameLink> {
  return new Promise((resolve) => {
    const stopWatching = watchDemoState((state) => {
      if (state.dataset !== null) {
        stopWatching();
        resolve(createFrameLink(state, state.dataset.id));
      }
    });
  });
}

function createFrameLink(initialState: DemoState, datasetId: string): FrameLink {
  const name = FRAME_NAMES.find((key) => initialState.framePorts[key] === Number(location.port));
  if (name === undefined) {
    throw new Error(`No demo frame is served on port ${location.port}`);
  }
  let frame = initialState.frames[name];
  const watchers = new Set<{ key: keyof FrameState; listener: () => void }>();

  watchDemoState(({ buildId, dataset, frames }) => {
    if (dataset?.id !== datasetId) {
      location.replace('/app/');
      return;
    }
    if (buildId !== initialState.buildId) {
      location.reload();
      return;
    }
    const previousFrame = frame;
    frame = frames[name];
    for (const { key, listener } of watchers) {
      if (frame[key] !== previousFrame[key]) {
        listener();
      }
    }
  });

  return {
    datasetId,
    getState: () => frame,
    reportState: (patch) => {
      // This fails only while the demo is stopped. The frame reloads when it starts again.
      patchFrame(name, patch).catch(() => undefined);
    },
    watchField: (key, listener) => {
      const watcher = { key, listener };
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
  };
}
