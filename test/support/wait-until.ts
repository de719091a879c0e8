import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_SECONDS = 20;
const POLL_INTERVAL_MS = 2;

/** Polls in real time, also while Jest's fake timers are installed. */
export async function waitUntil(isSatisfied: () => unknown) {
  const deadline = process.uptime() + TIMEOUT_SECONDS;
  while (!(await isSatisfied())) {
    if (process.uptime() > deadline) throw new Error(`Timeout: condition=${isSatisfied}`);
    await delay(POLL_INTERVAL_MS);
  }
}
