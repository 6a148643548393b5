export interface ForegroundServiceState {
  body: string;
  channelName: string;
  /** Labels the button that type `location` has. */
  stopSharingLabel: string;
  title: string;
  /** `connection` keeps the socket open, with no access to location. */
  type: 'connection' | 'location';
}

/** Keeps the process running off screen, under a permanent notification. */
export interface ForegroundService {
  /** Null stops the service. What the system refuses in the background waits for the foreground. */
  setServiceState: (state: ForegroundServiceState | null) => void;
}
