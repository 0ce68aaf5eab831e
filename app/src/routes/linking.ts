import {
  getPathFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { WEB_APP_PATH } from '@congress/core/contract/paths';
import type { RouteParams } from './names';

export const linking: LinkingOptions<RouteParams> = {
  prefixes: ['conferencecongress://'],
  // Without its final slash, Home's address lies outside the service worker's scope.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/^\/app(?=\?|$)/, WEB_APP_PATH),
  config: {
    path: Platform.OS === 'web' ? WEB_APP_PATH.slice(1, -1) : undefined,
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Session: 'session/:id',
      Speaker: 'speaker/:id',
      Conflict: 'conflict/:id',
      Gap: {
        path: 'gap/:startsAt(\\d{13})/:endsAt(\\d{13})',
        parse: { startsAt: Number, endsAt: Number },
      },
      Viewer: {
        path: 'viewer',
        parse: { attachment: JSON.parse },
        stringify: { attachment: JSON.stringify },
      },
    },
  },
};
