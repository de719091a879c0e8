import { MIN_CHROMIUM_VERSION } from '@endleaf/contracts/engine/web-view-versions';
import type { WebViewProvider } from '@endleaf/frontend/src/shared/bridge/web-view-provider';
import { deviceControls } from '../../controls/device.controls';

export function createFakeWebViewProvider(): WebViewProvider {
  return {
    getInstalledPackage: async () => ({
      chromiumVersion: MIN_CHROMIUM_VERSION - Number(deviceControls.getValues().isWebViewOutdated),
      updateUrl: 'https://example.com/webview',
    }),
  };
}
