import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { eventually } from './client';
import { startRelay } from './relay';

const smtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/**
 * A real SMTP server behind a relay. It has no mailbox for `nobody@`, and its filter turns down mail to
 * `filtered@`, quoting it.
 */
export async function startMailServer() {
  const received: { to: string; text: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }: any, _session: unknown, done: any) =>
      done(
        address.startsWith('nobody@')
          ? smtpError(550, '5.1.1 No such mailbox')
          : null,
      ),
    async onData(stream: any, { envelope }: any, done: any) {
      const mail = { to: envelope.rcptTo[0].address, text: await text(stream) };
      received.push(mail);
      done(
        mail.to.startsWith('filtered@')
          ? smtpError(554, `5.7.1 ${mail.text.replace(/\s+/g, ' ')}`)
          : null,
      );
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const relay = await startRelay(smtp.server.address().port);

  const mailsTo = (address: string) =>
    received.filter(mail => mail.to === address).map(mail => mail.text);
  return {
    ...relay,
    url: `smtp://127.0.0.1:${relay.port}`,
    mailsTo,
    codeFor: async (address: string) =>
      eventually(
        () =>
          mailsTo(address)
            .at(-1)
            ?.match(/ (\d{8})\./)?.[1],
      ),
    close() {
      relay.close();
      smtp.close();
    },
  };
}
