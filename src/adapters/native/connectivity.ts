import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

/** Call once: `NetInfo.configure` removes every existing listener. */
export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host, and the app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      // isConnected is null while the link state is unknown, which is not offline.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
