import { Platform } from 'react-native';
import { storage } from '../storage';
import { createLocalPush } from './localPush';

export const push = createLocalPush(
  Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web',
  storage,
);
