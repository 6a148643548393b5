import { randomUUID } from 'node:crypto';

import type { DemoState, FrameName, FrameState } from '../control/demoState';
import { ACCOUNTS } from '../seed/accounts';
import { readJsonFile, writeJsonFile } from './jsonFile';

type Listener = (state: DemoState) => void;

/** The state of the demo's controls. It is kept in a file, so it survives a restart. */
export class DemoStore {
  private readonly listeners = new Set<Listener>();
  private state: DemoState;

  constructor(private readonly filePath: string) {
    this.state = {
      buildId: '',
      dataset: null,
      framePorts: { desk: 0, phone: 0 },
      frames: createInitialFrames(),
      mails: [],
      ...(readJsonFile(filePath) as Partial<DemoState> | undefined),
    };
  }

  getState(): DemoState {
    return this.state;
  }

  isAccountInFrame(email: string): boolean {
    return Object.values(this.state.frames).some((frame) => frame.email === email);
  }

  updateFrame(name: FrameName, patch: Partial<FrameState>): void {
    const { frames } = this.state;
    this.updateState({ frames: { ...frames, [name]: { ...frames[name], ...patch } } });
  }

  updateState(patch: Partial<DemoState>): void {
    this.state = { ...this.state, ...patch };
    writeJsonFile(this.filePath, this.state);
    for (const listener of this.listeners) {
      listener(this.state);
    }
  }

  /** Calls `listener` now and after each change. Returns the function that unsubscribes. */
  watchState(listener: Listener): () => void {
    this.listeners.add(listener);
    listener(this.state);
    return () => {
      this.listeners.delete(listener);
    };
  }
}

export function createInitialFrames(): DemoState['frames'] {
  return {
    desk: createFrameState(ACCOUNTS.deniz.email),
    phone: createFrameState(ACCOUNTS.elif.email),
  };
}

function createFrameState(email: string): FrameState {
  return {
    accountRequestId: randomUUID(),
    driveStatus: 'no_target',
    email,
    isDriveRequested: false,
    isLocationDenied: false,
    isOffline: false,
    pushCategory: null,
  };
}
