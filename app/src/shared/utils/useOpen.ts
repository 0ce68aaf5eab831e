import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens an entry or a speaker on top of the current one, so that Back retraces each step. */
export function useOpen() {
  const navigation = useNavigation();
  return (route: 'Session' | 'Speaker', id: string) =>
    navigation.dispatch(StackActions.push(route, { id }));
}
