export interface Mail {
  subject: string;
  text: string;
  to: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
  /** Rejects if the mail server is unreachable or refuses the credentials. */
  verifyConnection: () => Promise<void>;
}
