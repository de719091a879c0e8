export interface DisplayController {
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireWakeLock(): () => void;
  /** Hides or shows the status bar and Android's navigation bar. */
  setFullScreen(options: { isFullScreen: boolean }): void;
}
