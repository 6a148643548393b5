import type { ReactElement } from 'react';

import { patchFrame } from '../../control/controlClient';
import type { DriveStatus } from '../../control/demoState';
import type { FrameControlProps } from './frameControl';

const LABELS: Record<DriveStatus, string> = {
  arrived: 'Arrived',
  driving: 'Driving…',
  no_target: 'Drive',
  parked: 'Drive',
};

export function DriveControl({ frame: { driveStatus }, name }: FrameControlProps): ReactElement {
  return (
    <button
      disabled={driveStatus !== 'parked'}
      onClick={() => void patchFrame(name, { isDriveRequested: true })}
      title={driveStatus === 'no_target' ? 'Accept a task or an operation first' : undefined}
      type="button"
    >
      {LABELS[driveStatus]}
    </button>
  );
}
