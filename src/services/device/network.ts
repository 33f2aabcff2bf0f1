import { addEventListener, configure } from '@react-native-community/netinfo';

import { type Network } from '../network';

export function createNetwork(): Network {
  return {
    watch(listener) {
      // Left to itself, NetInfo polls an address of Google's on iOS.
      configure({ reachabilityShouldRun: () => false });
      // Unknown counts as online: a send that fails is better than one that is barred.
      return addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
