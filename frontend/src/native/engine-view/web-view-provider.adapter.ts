import type { WebViewProvider } from '../../shared/bridge/web-view-provider';

/** The interface of modules/web-view-info. */
export interface WebViewInfoModule {
  getInfo(): Promise<{ userAgent: string; packageName: string | null }>;
}

const DEFAULT_PACKAGE_NAME = 'com.google.android.webview';

/** `webViewInfo` is null on iOS. */
export function createNativeWebViewProvider(
  webViewInfo: WebViewInfoModule | null,
): WebViewProvider {
  return {
    async getInstalledPackage() {
      if (!webViewInfo) return null;
      const { userAgent, packageName } = await webViewInfo.getInfo();
      // Some vendors number their packages independently of Chromium.
      const version = /Chrome\/(\d+)/.exec(userAgent)?.[1];
      if (version === undefined) return null;
      return {
        chromiumVersion: Number(version),
        // On Android 8 and 9, Chrome's package provides the WebView.
        updateUrl: `https://play.google.com/store/apps/details?id=${packageName ?? DEFAULT_PACKAGE_NAME}`,
      };
    },
  };
}
