import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface MailText {
  subject: string;
  /** Plain text, so that nothing a user wrote can become markup. */
  body: string;
}

export interface Mail extends MailText {
  recipient: string;
}

export interface Mailer {
  /** Rejects with a `MailFailure`. */
  send(mail: Mail): Promise<void>;
  /** Whether the latest mail failed for a cause that any other would meet too. */
  isDown(): boolean;
}

interface SmtpError extends Error {
  command?: string;
  response?: string;
}

/** Safe to log: a server's answer to a mail's text may quote it, so only that answer's status is kept. */
export class MailFailure extends Error {
  /** "No such mailbox". Anything else may be our own set-up, which the operator can mend. */
  readonly isFinal: boolean;
  readonly isAboutThisMail: boolean;

  constructor({ command, response = '', message }: SmtpError) {
    const [status = 'none'] = /^\d{3}([ -]\d\.\d+\.\d+)?/.exec(response) ?? [];
    super(
      command === 'DATA'
        ? `The mail server refused the text (status ${status}).`
        : message,
    );
    this.isFinal = command === 'RCPT TO' && /^5...5\.1\.[0-6]$/.test(status);
    this.isAboutThisMail = command === 'RCPT TO' || command === 'DATA';
  }
}

const PATIENCE_MS = 15_000;

/** Null without `SMTP_URL`. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) {
    return null;
  }
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  let isDown = false;
  return {
    isDown: () => isDown,
    async send({ recipient, subject, body }) {
      try {
        await transport.sendMail({
          from: MAIL_FROM,
          to: { name: '', address: recipient },
          subject,
          text: body,
        });
        isDown = false;
      } catch (error) {
        const failure = new MailFailure(error as SmtpError);
        isDown = !failure.isAboutThisMail;
        throw failure;
      }
    },
  };
}
