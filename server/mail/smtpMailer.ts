import { createTransport } from 'nodemailer';

import { SECOND_MS } from '@domain/time';
import { isLoopbackHost, type Config } from '@server/config';

import type { Mailer } from './mailer';

// Short enough that the app receives the error before its own request timeout.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** Returns null if no mail server is configured. */
export function createSmtpMailer({ MAIL_FROM, SMTP_URL }: Config): Mailer | null {
  if (SMTP_URL === undefined) {
    return null;
  }
  const transport = createTransport({
    connectionTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    // A sign-in code is a credential, so it never crosses a network unencrypted.
    requireTLS: !isLoopbackHost(new URL(SMTP_URL).hostname),
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
    url: SMTP_URL,
  });
  let pendingVerification: null | Promise<unknown> = null;
  return {
    sendMail: async (mail) => {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
    // Anonymous requests trigger this, so concurrent calls share one connection.
    verifyConnection: async () => {
      pendingVerification ??= transport.verify().finally(() => {
        pendingVerification = null;
      });
      await pendingVerification;
    },
  };
}
