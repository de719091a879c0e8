const MIN_SAMPLE_INTERVAL_MS = 2000;

export interface ProgressSample {
  time: number;
  pendingCount: number;
  pendingBytes: number;
}

/**
 * Extrapolates from two samples of one run. A job has a fixed cost and a cost per byte, so the
 * result is the mean of the estimates by count and by size. Null until the rate is measurable.
 */
export function estimateRemainingMs(first: ProgressSample, last: ProgressSample): number | null {
  const elapsedMs = last.time - first.time;
  const finishedCount = first.pendingCount - last.pendingCount;
  const finishedBytes = first.pendingBytes - last.pendingBytes;
  if (elapsedMs < MIN_SAMPLE_INTERVAL_MS || finishedCount <= 0) return null;
  const countRatio = last.pendingCount / finishedCount;
  const byteRatio = finishedBytes > 0 ? last.pendingBytes / finishedBytes : countRatio;
  return (elapsedMs * (countRatio + byteRatio)) / 2;
}
