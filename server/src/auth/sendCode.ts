import { setTimeout as sleep } from 'node:timers/promises';
import type { Language } from '@congress/core/people';
import { SECOND } from '@congress/core/time/zone';
import type { FeatureKit } from '../http/feature';
import { Refusal } from '../refusal';
import { codeMail } from './codeMail';
import { createCode, withdrawCode } from './codes';

/** After this the mail goes on by itself, and is taken to fare as the one before it did. */
const LONGEST_WAIT = 3 * SECOND;

interface CodeRequest {
  email: string;
  language?: Language;
  ip: string;
}

/** Mails a new code, or prints it. Neither the answer nor its delay tells known addresses from unknown ones. */
export async function sendCode(
  { context, mailer, inBackground }: FeatureKit,
  { email, language = 'en', ip }: CodeRequest,
) {
  const { code, isPastCap } = await createCode(context, email, ip);
  if (!mailer) {
    if (code) {
      context.print(`Sign-in code for ${email}: ${code}`);
    }
    return;
  }
  let hasFailed: boolean | undefined;
  // Not queued: the queue would hold the code in the clear.
  const sending =
    code &&
    inBackground('Sending a sign-in code', async () => {
      try {
        await mailer.send({ recipient: email, ...codeMail[language](code) });
        hasFailed = false;
      } catch (error) {
        hasFailed = true;
        throw error;
      }
    });
  // Past the cap only known addresses get mail, so nobody's is waited for.
  if (!isPastCap) {
    await Promise.race([sending, sleep(LONGEST_WAIT, null, { ref: false })]);
  }
  if (hasFailed ?? mailer.isDown()) {
    await withdrawCode(context, email, code);
    throw new Refusal(
      'mail_failed',
      "The code couldn't be mailed. Check the address, or try again in a few minutes.",
    );
  }
}
