const INACTIVITY_TIMEOUT_MS = 15_000;

export interface ActivityMonitor {
  /** Aborts with the caller's signal, and after `INACTIVITY_TIMEOUT_MS` without activity. */
  signal: AbortSignal;
  reportActivity: () => void;
}

export async function runWithInactivityTimeout<Result>(
  callerSignal: AbortSignal | undefined,
  operation: (monitor: ActivityMonitor) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  let timer = setTimeout(abortOperation, INACTIVITY_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortOperation);
  if (callerSignal?.aborted) abortOperation();
  try {
    return await operation({
      signal: controller.signal,
      reportActivity() {
        clearTimeout(timer);
        timer = setTimeout(abortOperation, INACTIVITY_TIMEOUT_MS);
      },
    });
  } catch (error) {
    abortOperation();
    throw error;
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortOperation);
  }
}
