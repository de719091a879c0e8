export async function waitUntil(
  isSatisfied: () => Promise<boolean>,
  pollIntervalMs = 20,
): Promise<void> {
  while (!(await isSatisfied()))
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
}
