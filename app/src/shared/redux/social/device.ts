import type { SocialServices } from '.';
import { calendar } from '../../services/calendar';
import { push } from '../../services/push';

export const socialDevice: SocialServices = { calendar, push };
