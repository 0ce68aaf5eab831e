import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { openCongress, selectCongress } from '../redux/congresses';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { navigationHandle } from '../services/navigation';

export interface Destination {
  congressId: string;
  route: string;
  params?: object;
}

/** A like screen about something else stays underneath, with whatever was typed into it. */
function stepTo({ route, params = {} }: Destination) {
  const top = navigationHandle.getCurrentRoute();
  const shown: Record<string, unknown> = { ...top?.params };
  const isAboutOther =
    top?.name === route &&
    Object.entries(params).some(([name, value]) => shown[name] !== value);
  return isAboutOther && route !== 'Home'
    ? StackActions.push(route, params)
    : CommonActions.navigate(route, params, { pop: route === 'Home' });
}

/** Navigates as soon as the navigator has the route, which on a cold start is not at once. */
function navigateWhenAble(destination: Destination, done: () => void) {
  const stop = navigationHandle.addListener('state', attempt);
  function attempt() {
    if (
      navigationHandle.isReady() &&
      navigationHandle.getRootState()?.routeNames.includes(destination.route)
    ) {
      stop();
      done();
      navigationHandle.dispatch(stepTo(destination));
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
