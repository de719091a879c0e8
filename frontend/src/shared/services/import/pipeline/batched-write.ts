import type { LibraryDatabase, WriteContext } from '../../../database/database.types';

/**
 * Combines the calls that arrive while a transaction waits for the connection, so that they share
 * its statements. `writeBatch` returns one output per input, in order.
 */
export function createBatchedWrite<Input, Output>(
  database: LibraryDatabase,
  writeBatch: (context: WriteContext, inputs: Input[]) => Promise<Output[] | void>,
): (input: Input) => Promise<Output | undefined> {
  let openBatch: { inputs: Input[]; outputs: Promise<Output[] | void> } | null = null;

  function startBatch(): NonNullable<typeof openBatch> {
    const inputs: Input[] = [];
    const closeBatch = (): void => {
      if (openBatch?.inputs === inputs) openBatch = null;
    };
    const outputs = database.write((context) => {
      closeBatch();
      return writeBatch(context, inputs);
    });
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
