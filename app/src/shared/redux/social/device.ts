import type { SocialServices } from '.';

export const socialDevice: SocialServices = {};
