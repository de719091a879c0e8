export const PROBE_INTERVAL_MS = 3000;
export const MAX_MISSED_INTERVAL_COUNT = 8;

/**
 * Calls `onHang` when `sendProbe` stays unanswered. It counts intervals rather than elapsed time,
 * because the system suspends the WebView in the background. Returns a function that stops it.
 */
export function monitorLiveness({
  sendProbe,
  isSuspended,
  onHang,
}: {
  sendProbe: () => Promise<void>;
  isSuspended: () => boolean;
  onHang: () => void;
}): () => void {
  let missedIntervalCount: number | null = null;
  const markAnswered = (): void => void (missedIntervalCount = null);
  const timer = setInterval(() => {
    if (isSuspended()) return;
    if (missedIntervalCount === null) {
      missedIntervalCount = 0;
      sendProbe().then(markAnswered, markAnswered);
    } else if (++missedIntervalCount === MAX_MISSED_INTERVAL_COUNT) {
      onHang();
    }
  }, PROBE_INTERVAL_MS);
  return () => clearInterval(timer);
}
