import {
  type DocumentEntry,
  DocumentError,
  type DocumentPicker,
} from '@endleaf/frontend/src/shared/bridge/document-picker';
import { getFormatByMimeType } from '@endleaf/frontend/src/shared/domain/import/file-format';
import { deviceControls } from '../../controls/device.controls';
import { storageWorker } from '../storage/storage-clients';
import { documentProviderControls } from './document-provider.controls';
import { getDocument, listDocuments, removeRestoredDocuments } from './document-store';

const URI_PREFIX = 'content://app.endleaf.preview/';
const CHUNK_BYTES = 32 * 1024 * 1024;
const SLOW_CHUNK_COUNT = 20;
const SLOW_CHUNK_DELAY_MS = 250;

function getDocumentPath(uri: string): string {
  return decodeURIComponent(uri.slice(URI_PREFIX.length));
}

/** `file` is null for a directory. */
export function describeDocument(path: string, file: File | null): DocumentEntry {
  const name = path.slice(path.lastIndexOf('/') + 1);
  const isOpaque = documentProviderControls.getValues().behaviour === 'cloud';
  const format = file && getFormatByMimeType(file.type);
  return {
    uri: URI_PREFIX + encodeURIComponent(path),
    name: isOpaque && format ? name.replace(new RegExp(`^([^.]+)\\.${format}$`), '$1') : name,
    isDirectory: file === null,
    mimeType: file?.type || null,
    sizeBytes: isOpaque ? null : (file?.size ?? null),
    modifiedAt: file?.lastModified ?? null,
  };
}

export function assertAccess(): void {
  if (documentProviderControls.getValues().behaviour === 'revoked') {
    throw new DocumentError('accessDenied', 'Provider revoked the grant');
  }
}

function assertConnection(): void {
  if (
    documentProviderControls.getValues().behaviour !== 'local' &&
    deviceControls.getValues().isOffline
  ) {
    throw new DocumentError('unavailable', 'Provider is offline');
  }
}

/** Applies the simulated faults, and returns the size of the next chunk. */
async function prepareChunk(file: File, offset: number): Promise<number> {
  const { behaviour, isStorageFull } = documentProviderControls.getValues();
  assertAccess();
  assertConnection();
  if (isStorageFull) throw new DocumentError('storageFull', `Write failed: offset=${offset}`);
  if (behaviour === 'failing') {
    if (offset > 0) throw new DocumentError('unavailable', `Connection lost: offset=${offset}`);
    return Math.ceil(file.size / 2);
  }
  if (behaviour !== 'slow' && behaviour !== 'stalled') return CHUNK_BYTES;
  await new Promise((resolve) => setTimeout(resolve, SLOW_CHUNK_DELAY_MS));
  return behaviour === 'slow' ? Math.ceil(file.size / SLOW_CHUNK_COUNT) : 0;
}

/** Serves the picked files as a phone's file provider would, with the control panel's faults. */
export const fakeProvider: Pick<
  DocumentPicker,
  'listDirectory' | 'copyDocument' | 'releaseUnusedAccess'
> = {
  async listDirectory({ uri }) {
    assertAccess();
    assertConnection();
    const children = await listDocuments(getDocumentPath(uri));
    if (children.size === 0) throw new DocumentError('notFound', `Directory not found: uri=${uri}`);
    return [...children].map(([path, file]) => describeDocument(path, file));
  },
  async copyDocument({ uri, targetPath, maxBytes, signal, onProgress }) {
    const file = await getDocument(getDocumentPath(uri));
    if (!file) throw new DocumentError('notFound', `File not found: uri=${uri}`);
    if (file.size > maxBytes)
      throw new DocumentError('fileTooLarge', `File exceeds maxBytes=${maxBytes}`);
    let offset = 0;
    do {
      const chunkBytes = await prepareChunk(file, offset);
      const blob =
        offset === 0 && chunkBytes >= file.size ? file : file.slice(offset, offset + chunkBytes);
      signal.throwIfAborted();
      await storageWorker.writeBlob({ path: targetPath, blob, offset }).catch((error: Error) => {
        throw new DocumentError(
          error.name === 'QuotaExceededError' ? 'storageFull' : 'unavailable',
          error.message,
        );
      });
      offset += blob.size;
      onProgress(offset);
    } while (offset < file.size);
  },
  releaseUnusedAccess: ({ retainedUris }) =>
    removeRestoredDocuments(retainedUris.map(getDocumentPath)),
};
