import type { ReactElement } from 'react';

import type { DemoState } from '../control/demoState';

type Props = Pick<DemoState, 'mails'>;

export function Mailbox({ mails }: Props): ReactElement {
  return (
    <>
      <button popoverTarget="mailbox" type="button">
        Mailbox ({mails.length})
      </button>
      <section aria-label="Mailbox" className="mailbox" id="mailbox" popover="auto">
        {mails.length === 0 && <p>No mail yet. Sign out and tap Forgot password to get a code.</p>}
        {mails.map(({ id, subject, text, to }) => (
          <article key={id}>
            <h2>{subject}</h2>
            <p>To: {to}</p>
            {text}
          </article>
        ))}
      </section>
    </>
  );
}
