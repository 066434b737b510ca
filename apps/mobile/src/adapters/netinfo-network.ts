import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../ports/network.ts';

export function createNetInfoNetwork(): Network {
  // On iOS the reachability check polls a Google host, and only isConnected is read here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown.
    subscribeToConnection: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
