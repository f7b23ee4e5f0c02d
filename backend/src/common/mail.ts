import { createTransport } from 'nodemailer';

/** Mails are plain text, so that what users wrote stays text. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmtpMailer extends Mailer {
  /** Connects and authenticates without sending a mail. */
  verifyConnection(): Promise<unknown>;
}

/** For a name or a subject that a user wrote, so that it cannot start lines of its own. */
export function onOneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

// Someone is waiting for a sign-in code's request, so a silent mail server must fail soon.
const TIMEOUT_MS = 8_000;

export function createSmtpMailer(url: string, from: string): SmtpMailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
    verifyConnection: () => transport.verify(),
  };
}
