/** Passes content to other apps. */
export interface ShareSheet {
  /** `path` must be under `cache/`. Resolves when the user dismisses the sheet, too. */
  shareFile(options: { path: string; mimeType: string }): Promise<void>;
  copyText(options: { text: string }): Promise<void>;
  openUrl(options: { url: string }): Promise<void>;
}
