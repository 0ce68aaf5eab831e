import { accountFeature } from '../accounts/routes';
import { authFeature } from '../auth/routes';
import { bundleFeature } from '../bundle/routes';
import { congressFeature } from '../congresses/routes';
import { fileFeature } from '../files/routes';
import { socketFeature } from '../socket/routes';
import { starFeature } from '../stars/routes';
import { importFeature } from '../import/routes';
import { consoleFeature } from '../console/routes';
import { announcementFeature } from '../announcements/routes';
import { peopleFeature } from '../people/routes';
import { meetingFeature } from '../meetings/routes';
import { chatFeature } from '../chat/routes';
import { assistantFeature } from '../assistant/routes';
import { passkeyFeature } from '../passkeys/routes';
import { erasureFeature } from '../erasure/routes';
import type { Feature } from './feature';
import { housekeeping } from './housekeeping';

export const FEATURES: Feature[] = [
  authFeature,
  accountFeature,
  congressFeature,
  bundleFeature,
  fileFeature,
  socketFeature,
  starFeature,
  importFeature,
  consoleFeature,
  announcementFeature,
  peopleFeature,
  meetingFeature,
  chatFeature,
  assistantFeature,
  passkeyFeature,
  erasureFeature,
  housekeeping,
];
