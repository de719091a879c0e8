export const LIVENESS_INTERVAL_MS = 5000;
export const MAX_MISSED_INTERVALS = 6;

/**
 * Calls `onHang` when `checkLiveness` stays unanswered. It counts intervals instead of elapsed
 * time, so a suspended app is not taken for a hang. Returns the function that stops it.
 */
export function monitorLiveness({
  checkLiveness,
  onHang,
}: {
  checkLiveness: () => Promise<unknown>;
  onHang: () => void;
}): () => void {
  let missedCount = 0;
  const resetCount = (): void => void (missedCount = 0);
  const timer = setInterval(() => {
    if (missedCount++ === 0) checkLiveness().then(resetCount, resetCount);
    if (missedCount <= MAX_MISSED_INTERVALS) return;
    clearInterval(timer);
    onHang();
  }, LIVENESS_INTERVAL_MS);
  return () => clearInterval(timer);
}
