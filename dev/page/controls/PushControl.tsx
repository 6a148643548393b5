import type { ReactElement } from 'react';

import { PUSH_CATEGORIES, type PushCategory } from '@domain/pushes';

import { patchFrame } from '../../control/controlClient';
import type { FrameControlProps } from './frameControl';

const LABELS: Record<PushCategory, string> = {
  account: 'Account',
  alert: 'Alert',
  assignment: 'Assignment',
  dispatch: 'Backup',
  message: 'Message',
  stand_down: 'Stand-down',
};

export function PushControl({ frame, name }: FrameControlProps): ReactElement {
  return (
    <select
      aria-label="Emit a sample push"
      className="push-control"
      disabled={frame.email === null}
      onChange={({ target }) =>
        void patchFrame(name, { pushCategory: target.value as PushCategory })
      }
      value=""
    >
      <option disabled value="">
        Push
      </option>
      {PUSH_CATEGORIES.map((category) => (
        <option key={category} value={category}>
          {LABELS[category]}
        </option>
      ))}
    </select>
  );
}
