import type { Feature } from '../http/feature';
import { redeemCode } from './codes';
import { sendCode } from './sendCode';
import { revokeTokens, rotateTokens } from './tokens';

export const authFeature: Feature = kit => {
  const { context, route, mailer } = kit;
  route('requestCode', async ({ body, request }) => {
    await sendCode(kit, { ...body, ip: request.ip });
    return { delivery: mailer ? 'mail' : 'terminal' };
  });
  route('verifyCode', ({ body }) => redeemCode(context, body.email, body.code));
  route('refreshTokens', ({ body }) =>
    rotateTokens(context, body.refreshToken),
  );
  route('signOut', ({ body }) => revokeTokens(context, body.refreshToken));
};
