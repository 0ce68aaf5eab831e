import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './types';

// By default NetInfo polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  defaultServerUrl: '',
  watch(onChange) {
    let last: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const network = `${type} ${isConnected}`;
      if (last && last !== network) {
        onChange();
      }
      last = network;
    });
  },
};
