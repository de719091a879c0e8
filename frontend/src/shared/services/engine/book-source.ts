import type { BookSource } from '@endleaf/contracts/engine/book';
import type { DocumentContract } from '@endleaf/contracts/engine/rpc';
import type { Item } from '../../domain/item';
import type { EngineConnection } from './engine-connection';

/** Lets a document read an EPUB or TXT item until its connection closes. */
export function grantBookSource(
  connection: Pick<EngineConnection<DocumentContract>, 'grantFile'>,
  { fileUri, sizeBytes, contentInfo, language }: Item,
): BookSource {
  return {
    file: connection.grantFile({ path: fileUri, sizeBytes }).file,
    format: contentInfo.parser === 'txt' ? 'txt' : 'epub',
    encoding: contentInfo.encoding,
    language: language ?? undefined,
  };
}
