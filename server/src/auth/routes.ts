import type { Feature } from '../http/feature';
import { codeMail } from './codeMail';
import { createCode, redeemCode } from './codes';
import { revokeTokens, rotateTokens } from './tokens';

export const authFeature: Feature = ({
  context,
  route,
  mailer,
  inBackground,
}) => {
  route(
    'requestCode',
    async ({ body: { email, language = 'en' }, request }) => {
      const code = await createCode(context, email, request.ip);
      if (code && mailer) {
        // Not queued: the queue would hold the code in the clear.
        inBackground('Sending a sign-in code', () =>
          mailer.send({ recipient: email, ...codeMail[language](code) }),
        );
      } else if (code) {
        context.print(`Sign-in code for ${email}: ${code}`);
      }
      return { delivery: mailer ? 'mail' : 'terminal' };
    },
  );
  route('verifyCode', ({ body }) => redeemCode(context, body.email, body.code));
  route('refreshTokens', ({ body }) =>
    rotateTokens(context, body.refreshToken),
  );
  route('signOut', ({ body }) => revokeTokens(context, body.refreshToken));
};
