import type {
  NetworkMonitor,
  NetworkState,
} from '@endleaf/frontend/src/shared/bridge/network-monitor';
import { deviceControls } from '../controls/device.controls';

function getNetworkState(): NetworkState {
  const { isOffline, isMetered } = deviceControls.getValues();
  return { isOnline: !isOffline, isMetered };
}

/** Follows the control panel. The preview's servers are on loopback, so they are always reachable. */
export function createBrowserNetworkMonitor(): NetworkMonitor {
  return {
    getState: async () => getNetworkState(),
    subscribe: (listener) => deviceControls.subscribe(() => listener(getNetworkState())),
  };
}
