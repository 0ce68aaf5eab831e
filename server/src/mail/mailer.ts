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
  send(mail: Mail): Promise<void>;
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
  return {
    async send({ recipient, subject, body }) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address: recipient },
        subject,
        text: body,
      });
    },
  };
}
