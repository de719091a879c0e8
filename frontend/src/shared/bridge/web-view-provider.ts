export interface WebViewPackage {
  /** The major version of Chromium. */
  chromiumVersion: number;
  /** The package's page in the store. */
  updateUrl: string;
}

export interface WebViewProvider {
  /** Returns null where the WebView is part of the system, or where its version is unknown. */
  getInstalledPackage(): Promise<WebViewPackage | null>;
}
