import type * as NetInfoLibrary from '@react-native-community/netinfo';
import type { AppStateStatic } from 'react-native';
import type { LifecycleMonitor } from '../../shared/bridge/lifecycle-monitor';
import type { NetworkMonitor, NetworkState } from '../../shared/bridge/network-monitor';

export function createNativeLifecycleMonitor(
  appState: Pick<AppStateStatic, 'addEventListener'>,
): LifecycleMonitor {
  return {
    subscribe(listener) {
      let wasForeground = true;
      // `inactive` counts as the background: iOS can end the app from the switcher in that state.
      const subscription = appState.addEventListener('change', (status) => {
        const isForeground = status === 'active';
        if (isForeground !== wasForeground) listener({ isForeground });
        wasForeground = isForeground;
      });
      return () => subscription.remove();
    },
  };
}

function convertNetworkState({
  isConnected,
  type,
  details,
}: NetInfoLibrary.NetInfoState): NetworkState {
  return {
    isOnline: isConnected !== false,
    isMetered: type === 'cellular' || details?.isConnectionExpensive === true,
  };
}

export function createNativeNetworkMonitor(
  netInfo: Pick<typeof NetInfoLibrary, 'configure' | 'fetch' | 'addEventListener'>,
): NetworkMonitor {
  // The reachability probe polls a third-party server, and a home server needs no internet access.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => convertNetworkState(await netInfo.fetch()),
    subscribe: (listener) =>
      netInfo.addEventListener((state) => listener(convertNetworkState(state))),
  };
}
