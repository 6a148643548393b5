import type { FrameName, FrameState } from '../../control/demoState';

export type FrameControlProps = { frame: FrameState; name: FrameName };
