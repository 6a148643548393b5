import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './waitUntil';

/** A real SMTP server on loopback. `environment` holds the settings that point to it. */
export async function startSmtpServer(requestedPort = 0) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, acknowledge) => {
      mails.push(await PostalMime.parse(await text(stream)));
      acknowledge();
    },
  });
  await once(smtpServer.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  const listMails = (email) => mails.filter(({ to }) => to[0].address === email);

  return {
    environment: {
      MAIL_FROM: 'Kerteriz <kerteriz@example.org>',
      SMTP_URL: `smtp://127.0.0.1:${port}`,
    },
    listMails,
    port,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
    /** Returns the sign-in code in the mail at `index` among those sent to `email`. */
    waitForCode: async (email, index = 0) => {
      const mail = await waitUntil(() => listMails(email)[index]);
      return /\d{8}/.exec(mail.text)[0];
    },
  };
}
