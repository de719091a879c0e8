/** Starts no further task after a failure, and raises it once the running tasks have ended. */
export async function runConcurrently<Input>(
  inputs: readonly Input[],
  concurrency: number,
  runTask: (input: Input) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const queue = inputs.values();
  async function drainQueue(): Promise<void> {
    for (const input of queue) {
      if (errors.length > 0) return;
      await runTask(input).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: concurrency }, drainQueue));
  if (errors.length > 0) throw errors[0];
}
