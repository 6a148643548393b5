import { useState, type ReactElement } from 'react';

import { postSimulatedSos } from '../../control/controlClient';

type Props = { isDisabled: boolean };

export function SosControl({ isDisabled }: Props): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);

  function raiseSos(): void {
    setHasFailed(false);
    postSimulatedSos().catch(() => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && (
        <span className="warning" role="alert">
          Mert could not send an SOS. Reset the demo if his account was changed.
        </span>
      )}
      <button className="danger" disabled={isDisabled} onClick={raiseSos} type="button">
        Raise Mert’s SOS
      </button>
    </>
  );
}
