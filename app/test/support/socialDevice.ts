import type { SocialServices } from '../../src/shared/redux/social';

export const createSocialDevice = (_now: () => number) =>
  ({}) satisfies SocialServices;
