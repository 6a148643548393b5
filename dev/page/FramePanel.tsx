import type { ReactElement } from 'react';

import { AccountControl } from './controls/AccountControl';
import { DriveControl } from './controls/DriveControl';
import type { FrameControlProps } from './controls/frameControl';
import { PushControl } from './controls/PushControl';
import { SwitchControl } from './controls/SwitchControl';
import { ScaledFrame } from './ScaledFrame';
import { TestLogins } from './TestLogins';

type Props = FrameControlProps & { isDisabled: boolean; joinCode: string; port: number };

const DEVICES = {
  desk: { minHeight: 600, minWidth: 1240, title: 'Command center' },
  phone: { minHeight: 700, minWidth: 360, title: 'Field phone' },
};

export function FramePanel({ frame, isDisabled, joinCode, name, port }: Props): ReactElement {
  const device = DEVICES[name];
  const url = `http://${location.hostname}:${port}/app/`;
  return (
    <section aria-label={device.title} className={`panel ${name}`}>
      <fieldset disabled={isDisabled}>
        <div className="control-row">
          <h2>
            <a
              aria-label={`Open ${device.title} alone`}
              href={url}
              rel="noreferrer"
              target="_blank"
              title="Open alone in a new tab"
            >
              {device.title} ↗
            </a>
          </h2>
          <AccountControl frame={frame} name={name} />
        </div>
        <div className="control-row device-controls">
          <SwitchControl field="isOffline" frame={frame} label="Cut network" name={name} />
          <SwitchControl field="isLocationDenied" frame={frame} label="Deny location" name={name} />
          <DriveControl frame={frame} name={name} />
          <PushControl frame={frame} name={name} />
        </div>
      </fieldset>
      {frame.email === null && <TestLogins joinCode={joinCode} />}
      <div className="device-area">
        <ScaledFrame {...device} url={url} />
      </div>
    </section>
  );
}
