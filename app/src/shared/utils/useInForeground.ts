import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { AppState } from 'react-native';

/** Whether the screen is on top, in an app that is on screen. */
export function useInForeground(away: 'background' | 'inactive') {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return useIsFocused() && state !== 'background' && state !== away;
}
