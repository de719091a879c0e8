import { Semaphore } from 'async-mutex';

/** Starts no further task after a failure, and raises it once the running tasks have ended. */
export async function runConcurrently<Input>(
  inputs: readonly Input[],
  concurrency: number,
  runTask: (input: Input) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const semaphore = new Semaphore(concurrency);
  await Promise.all(
    inputs.map((input) =>
      semaphore.runExclusive(async () => {
        if (errors.length === 0) await runTask(input).catch((error: unknown) => errors.push(error));
      }),
    ),
  );
  if (errors.length > 0) throw errors[0];
}
