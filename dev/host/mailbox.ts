import { randomUUID } from 'node:crypto';

import type { Mailer } from '@server/mail/mailer';

import type { DemoStore } from './demoStore';

const MAX_STORED_MAILS = 10;

/** A mailer that delivers to the demo page instead of an SMTP server. */
export function createMailboxMailer(store: DemoStore): Mailer {
  return {
    sendMail: (mail) => {
      const mails = [{ ...mail, id: randomUUID() }, ...store.getState().mails];
      store.updateState({ mails: mails.slice(0, MAX_STORED_MAILS) });
      return Promise.resolve();
    },
    verifyConnection: () => Promise.resolve(),
  };
}
