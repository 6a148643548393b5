import type { ReactElement } from 'react';

import { patchFrame } from '../../control/controlClient';
import type { FrameControlProps } from './frameControl';

type Props = FrameControlProps & { field: 'isLocationDenied' | 'isOffline'; label: string };

export function SwitchControl({ field, frame, label, name }: Props): ReactElement {
  return (
    <button
      aria-pressed={frame[field]}
      className="switch"
      onClick={() => void patchFrame(name, { [field]: !frame[field] })}
      type="button"
    >
      {label}
    </button>
  );
}
