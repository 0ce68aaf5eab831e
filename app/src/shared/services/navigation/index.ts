import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from '../../../routes/names';

/** Lets services navigate. Check `isReady()` first. */
export const navigationHandle = createNavigationContainerRef<RouteParams>();
