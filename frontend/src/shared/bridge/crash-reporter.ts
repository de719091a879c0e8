export interface CrashReporter {
  /** Reports an unexpected error. Never throws, and sends none of the error's message text. */
  reportError(error: unknown): void;
}
