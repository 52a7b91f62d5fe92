import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a Google server on iOS. With that off, `isInternetReachable` is
  // always false there, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOffline: () =>
      NetInfo.refresh().then(
        ({ isConnected }) => isConnected === false,
        () => false,
      ),
    addReconnectListener(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) {
          wasOffline = true;
        } else if (isConnected && wasOffline) {
          wasOffline = false;
          listener();
        }
      });
    },
  };
}
