import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../networkStatus';

export function createNetworkStatus(): NetworkStatus {
  // By default, NetInfo polls a Google host on iOS. `configure` drops every
  // subscription, so it runs once, before the first one.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also reports changes of other fields, such as signal strength.
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
