import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../backend/src/common/mail';
import { LOOPBACK, portOf } from '../ports';

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  close(): Promise<void>;
}

interface InboxOptions {
  port?: number;
  onMail?(mail: Mail): void;
}

/** A real SMTP server on loopback, which keeps every mail and passes none on. */
export async function startInbox({ port = 0, onMail }: InboxOptions = {}): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', replyTo }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const mail = { to, subject, text: text.trimEnd(), replyTo: replyTo?.text };
        mails.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  // A sender that is killed halfway is no fault of the inbox.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, LOOPBACK);
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK}:${portOf(listener)}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
