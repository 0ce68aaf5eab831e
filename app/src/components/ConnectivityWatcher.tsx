import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '@congress/core/time/zone';
import { selectSignedIn } from '../shared/redux/account';
import { foregrounded } from '../shared/redux/events';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { goOnline } from '../shared/redux/startUp';
import {
  reconnect,
  selectSync,
  selectWaitingCount,
  syncNow,
} from '../shared/redux/sync';
import { connectivity } from '../shared/services/connectivity';
import { installation } from '../shared/services/installation';

/** Lets the stored programme paint before the rest is read. */
const START_AFTER = 0.2 * SECOND;
const RETRY_AFTER = 20 * SECOND;

/** Starts the socket and a sync, and syncs again whenever the network may be back. */
export function ConnectivityWatcher() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectSignedIn);
  const needsRetry = useAppSelector(state => {
    const { running, failure, offline } = selectSync(state);
    const isBehind = failure === 'unreachable' || selectWaitingCount(state) > 0;
    return !running && (offline || isBehind);
  });

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    installation.keepData();
    const start = setTimeout(() => dispatch(goOnline()), START_AFTER);
    const stopWatching = connectivity.watch(() => dispatch(reconnect()));
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(foregrounded());
      }
    });
    return () => {
      clearTimeout(start);
      stopWatching();
      appState.remove();
    };
  }, [dispatch, isSignedIn]);

  useEffect(() => {
    if (!isSignedIn || !needsRetry) {
      return;
    }
    const retry = setTimeout(() => dispatch(syncNow()), RETRY_AFTER);
    return () => clearTimeout(retry);
  }, [dispatch, isSignedIn, needsRetry]);

  return null;
}
