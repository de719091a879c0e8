import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type { ResultOf } from '@endleaf/contracts/engine/rpc';
import type { SpeechContract } from '@endleaf/contracts/engine/speech';
import type { Item } from '../../domain/item';
import { grantBookSource } from '../engine/book-source';
import type { EngineConnection } from '../engine/engine-connection';

type SpeechConnection = EngineConnection<SpeechContract>;

interface OpenedBook {
  connection: SpeechConnection;
  book: ResultOf<SpeechContract['methods']['openBook']>;
}

/** The speech document with one book open. Calls wait for it to load, and survive one restart. */
export interface SpeechDocument {
  /** Pass it as the `EngineHost`'s `onConnect`. */
  attachConnection: (connection: SpeechConnection) => () => void;
  runWithBook<Result>(
    operation: (openedBook: OpenedBook) => Result | Promise<Result>,
  ): Promise<Result>;
}

export function createSpeechDocument(item: Item): SpeechDocument {
  let resolveBook: (openedBook: Promise<OpenedBook>) => void;
  const createPendingBook = (): Promise<OpenedBook> =>
    new Promise((resolve) => (resolveBook = resolve));
  let pendingBook = createPendingBook();

  return {
    attachConnection(connection) {
      resolveBook(
        connection
          .callMethod('openBook', { source: grantBookSource(connection, item) })
          .then((book) => ({ connection, book })),
      );
      return () => void (pendingBook = createPendingBook());
    },
    runWithBook: (operation) =>
      pendingBook.then(operation).catch((error: unknown) => {
        if (getEngineErrorCode(error) !== 'terminated') throw error;
        return pendingBook.then(operation);
      }),
  };
}
