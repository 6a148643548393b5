import type { Coordinates } from '@domain/geo';
import type { PushCategory } from '@domain/pushes';
import type { LocationReading } from '@/platform/location';
import type { Mail } from '@server/mail/mailer';

export const FRAME_NAMES = ['desk', 'phone'] as const;
export type FrameName = (typeof FRAME_NAMES)[number];

export type DriveStatus = 'arrived' | 'driving' | 'no_target' | 'parked';

export interface FrameState {
  /** Changes whenever the page asks the frame to sign in as `email`, or to sign out. */
  accountRequestId: string;
  driveStatus: DriveStatus;
  /** The account that the frame is signed in as, or is about to be. */
  email: null | string;
  isDriveRequested: boolean;
  isLocationDenied: boolean;
  isOffline: boolean;
  /** A sample push that the frame is to emit. The frame clears it. */
  pushCategory: null | PushCategory;
}

/** Held by the demo's process, and streamed to the page and to both frames. */
export interface DemoState {
  /** Changes with each build of the browser code. */
  buildId: string;
  /** Null until the demo data is completely seeded. */
  dataset: null | { id: string; joinCode: string };
  /** Each frame has its own port, and so its own origin and browser storage. */
  framePorts: Record<FrameName, number>;
  frames: Record<FrameName, FrameState>;
  /** What the server has sent, newest first. */
  mails: ({ id: string } & Mail)[];
}

export interface GpsRequest {
  /** Null keeps the vehicle where it is. */
  destination: Coordinates | null;
  email: string;
}

export interface GpsSample {
  hasArrived: boolean;
  reading: LocationReading;
}
