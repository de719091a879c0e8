import type * as PickerLibrary from '@react-native-documents/picker';
import {
  DOCUMENT_ERROR_CODES,
  type DocumentEntry,
  DocumentError,
  type DocumentPicker,
} from '../../shared/bridge/document-picker';

interface DocumentAccessEvents {
  copyProgress: (progress: { targetPath: string; copiedBytes: number }) => void;
  incomingDocuments: () => void;
}

/** The interface of `modules/document-access`. `targetPath` is absolute, and identifies a copy. */
export interface DocumentAccessModule {
  resolvePickedDocument(uri: string, bookmark: string | null): Promise<DocumentEntry>;
  listDirectory(uri: string): Promise<DocumentEntry[]>;
  copyDocument(uri: string, targetPath: string, maxBytes: number): Promise<void>;
  cancelCopy(targetPath: string): Promise<void>;
  releaseUnusedAccess(retainedUris: string[]): Promise<void>;
  /** Returns each incoming document once. */
  takeIncomingDocuments(): Promise<DocumentEntry[]>;
  addListener<Name extends keyof DocumentAccessEvents>(
    name: Name,
    listener: DocumentAccessEvents[Name],
  ): { remove(): void };
}

export interface DocumentLibraries {
  picker: Pick<
    typeof PickerLibrary,
    'pick' | 'pickDirectory' | 'releaseSecureAccess' | 'errorCodes' | 'types'
  >;
  documentAccess: DocumentAccessModule;
  resolveStoragePath: (path: string) => string;
}

type PickedDocument = { uri: string } & PickerLibrary.BookmarkingResponse;

function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

function throwDocumentError(error: unknown): never {
  const code = DOCUMENT_ERROR_CODES.find((candidate) => candidate === getErrorCode(error));
  throw new DocumentError(code ?? 'unavailable', String(error));
}

export function createDocumentPicker({
  picker,
  documentAccess,
  resolveStoragePath,
}: DocumentLibraries): DocumentPicker {
  async function resolveSelection(selection: Promise<PickedDocument[]>): Promise<DocumentEntry[]> {
    try {
      const documents = await selection;
      const entries: DocumentEntry[] = [];
      for (const picked of documents) {
        const bookmark = picked.bookmarkStatus === 'success' ? picked.bookmark : null;
        entries.push(await documentAccess.resolvePickedDocument(picked.uri, bookmark));
      }
      // iOS limits the number of open security scopes. The module reopens one for each read.
      await picker.releaseSecureAccess(documents.map(({ uri }) => uri));
      return entries;
    } catch (error) {
      const code = getErrorCode(error);
      if (code === picker.errorCodes.OPERATION_CANCELED || code === picker.errorCodes.IN_PROGRESS)
        return [];
      return throwDocumentError(error);
    }
  }

  return {
    pickFiles: ({ isSingleImage = false } = {}) =>
      resolveSelection(
        picker.pick({
          mode: 'open',
          requestLongTermAccess: true,
          // Providers disagree on the media types of comics, or report none.
          type: isSingleImage ? picker.types.images : picker.types.allFiles,
          allowMultiSelection: !isSingleImage,
          allowVirtualFiles: !isSingleImage,
        }),
      ),
    async pickDirectory() {
      const selection = picker
        .pickDirectory({ requestLongTermAccess: true })
        .then((directory) => [directory]);
      return (await resolveSelection(selection))[0] ?? null;
    },
    listDirectory: ({ uri }) => documentAccess.listDirectory(uri).catch(throwDocumentError),
    async copyDocument({ uri, targetPath, maxBytes, signal, onProgress }) {
      if (signal.aborted) throw new DocumentError('unavailable', 'Copy aborted before it started');
      const absolutePath = resolveStoragePath(targetPath);
      const cancelCopy = (): void => void documentAccess.cancelCopy(absolutePath);
      const subscription = documentAccess.addListener('copyProgress', (progress) => {
        if (progress.targetPath === absolutePath) onProgress(progress.copiedBytes);
      });
      signal.addEventListener('abort', cancelCopy);
      try {
        await documentAccess.copyDocument(uri, absolutePath, maxBytes).catch(throwDocumentError);
      } finally {
        signal.removeEventListener('abort', cancelCopy);
        subscription.remove();
      }
    },
    releaseUnusedAccess: ({ retainedUris }) =>
      documentAccess.releaseUnusedAccess(retainedUris).catch(throwDocumentError),
    subscribeToIncomingDocuments(listener) {
      const deliverDocuments = (): void =>
        void documentAccess
          .takeIncomingDocuments()
          .then((entries) => entries.length > 0 && listener(entries));
      const subscription = documentAccess.addListener('incomingDocuments', deliverDocuments);
      deliverDocuments();
      return () => subscription.remove();
    },
  };
}
