import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { openCongress, selectCongress } from '../redux/congresses';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { navigationHandle } from '../services/navigation';

export interface Destination {
  congressId: string;
  route: string;
  params?: object;
}

/** Navigates as soon as the navigator has the route, which on a cold start is not at once. */
function navigateWhenAble({ route, params }: Destination, done: () => void) {
  const stop = navigationHandle.addListener('state', attempt);
  function attempt() {
    if (
      navigationHandle.isReady() &&
      navigationHandle.getRootState()?.routeNames.includes(route)
    ) {
      stop();
      done();
      navigationHandle.dispatch(
        CommonActions.navigate(route, params, { pop: route === 'Home' }),
      );
    }
  }
  attempt();
  return stop;
}

/** Opens one of the user's congresses, then a screen in it. `onArrival` must keep its identity. */
export function useGoTo(
  destination: Destination | null,
  onArrival: (none: null) => void,
) {
  const dispatch = useAppDispatch();
  const openId = useAppSelector(state => selectCongress(state)?.id);
  useEffect(() => {
    if (!destination) {
      return;
    }
    if (openId === destination.congressId) {
      return navigateWhenAble(destination, () => onArrival(null));
    }
    void dispatch(openCongress(destination.congressId));
  }, [dispatch, destination, onArrival, openId]);
}
