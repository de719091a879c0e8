import type { LibraryDatabase, WriteContext } from '../../../database/database.types';

/**
 * Combines the calls that arrive while a transaction waits for the connection, so that they share
 * its statements. `writeBatch` returns one output per input, in order. A batch also stays open until
 * `getMinIntervalMs()` has passed since the previous one started.
 */
export function createBatchedWrite<Input, Output>(
  database: LibraryDatabase,
  writeBatch: (context: WriteContext, inputs: Input[]) => Promise<Output[] | void>,
  getMinIntervalMs: () => number = () => 0,
): (input: Input) => Promise<Output | undefined> {
  let openBatch: { inputs: Input[]; outputs: Promise<Output[] | void> } | null = null;
  let intervalEnd = Promise.resolve();

  function startBatch(): NonNullable<typeof openBatch> {
    const inputs: Input[] = [];
    const closeBatch = (): void => {
      if (openBatch?.inputs === inputs) openBatch = null;
    };
    const outputs = intervalEnd.then(() =>
      database.write((context) => {
        closeBatch();
        const intervalMs = getMinIntervalMs();
        if (intervalMs > 0) intervalEnd = new Promise((resolve) => setTimeout(resolve, intervalMs));
        return writeBatch(context, inputs);
      }),
    );
    return { inputs, outputs: outputs.finally(closeBatch) };
  }

  return async (input) => {
    const { inputs, outputs } = (openBatch ??= startBatch());
    const index = inputs.push(input) - 1;
    try {
      return (await outputs)?.[index];
    } catch (error) {
      if (inputs.length === 1) throw error;
      // Repeating the inputs singly fails only the faulty one.
      return (await database.write((context) => writeBatch(context, [input])))?.[0];
    }
  };
}
