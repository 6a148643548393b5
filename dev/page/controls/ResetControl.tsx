import { useRef, type ReactElement } from 'react';

import { postReset } from '../../control/controlClient';

type Props = { isDisabled: boolean };

export function ResetControl({ isDisabled }: Props): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  return (
    <>
      <button disabled={isDisabled} onClick={() => dialogRef.current?.showModal()} type="button">
        Reset demo
      </button>
      <dialog aria-labelledby="reset-title" ref={dialogRef}>
        <h2 id="reset-title">Reset the demo?</h2>
        <p>Everything you added is deleted, and the warehouse fire starts again.</p>
        <form className="control-row" method="dialog">
          <button type="submit">Cancel</button>
          <button className="danger" onClick={() => void postReset()} type="submit">
            Reset
          </button>
        </form>
      </dialog>
    </>
  );
}
