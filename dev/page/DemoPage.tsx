import type { ReactElement } from 'react';

import { FRAME_NAMES } from '../control/demoState';
import { ResetControl } from './controls/ResetControl';
import { SosControl } from './controls/SosControl';
import { FramePanel } from './FramePanel';
import { Mailbox } from './Mailbox';
import { useDemoState } from './useDemoState';

export function DemoPage(): ReactElement {
  const { isStopped, state } = useDemoState();
  const dataset = state?.dataset;
  return (
    <>
      <header className="page-header">
        <h1>Kerteriz demo</h1>
        {isStopped ? (
          <p className="warning" role="alert">
            The demo has stopped. Start it again with <code>npm run dev</code>.
          </p>
        ) : (
          <p>Accept the task on the phone, tap En route, and watch the unit drive on the map.</p>
        )}
        <SosControl isDisabled={!dataset || isStopped} />
        <Mailbox mails={state?.mails ?? []} />
        <ResetControl isDisabled={!dataset || isStopped} />
      </header>
      {dataset ? (
        <main className="stage">
          {FRAME_NAMES.map((name) => (
            <FramePanel
              frame={state.frames[name]}
              isDisabled={isStopped}
              joinCode={dataset.joinCode}
              key={name}
              name={name}
              port={state.framePorts[name]}
            />
          ))}
        </main>
      ) : (
        <main className="loading">
          <p role="status">Preparing the brigade…</p>
        </main>
      )}
    </>
  );
}
