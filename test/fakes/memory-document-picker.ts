import {
  type DocumentEntry,
  DocumentError,
  type DocumentErrorCode,
  type DocumentPicker,
} from '../../frontend/src/shared/bridge/document-picker';

/** A provider whose URIs are the paths in `documents`. It copies into `storedFiles`. */
export function createMemoryDocumentPicker(
  initialDocuments: Record<string, string>,
  storedFiles = new Map<string, Buffer>(),
) {
  const documents = new Map(Object.entries(initialDocuments));
  const errorCodesByUri = new Map<string, DocumentErrorCode>();
  const copiedUris: string[] = [];

  function describeEntry(uri: string): DocumentEntry {
    const content = documents.get(uri);
    return {
      uri,
      name: uri.split('/').at(-1)!,
      isDirectory: content === undefined,
      mimeType: null,
      sizeBytes: content?.length ?? null,
      modifiedAt: 0,
    };
  }

  function throwConfiguredError(uri: string) {
    const code = errorCodesByUri.get(uri);
    if (code) throw new DocumentError(code, `Simulated failure: uri=${uri}`);
  }

  const picker: DocumentPicker = {
    pickFiles: async () => [],
    pickDirectory: async () => null,
    async listDirectory({ uri }) {
      throwConfiguredError(uri);
      const childDepth = uri.split('/').length + 1;
      const childUris = [...documents.keys()]
        .filter((path) => path.startsWith(`${uri}/`))
        .map((path) => path.split('/', childDepth).join('/'));
      return [...new Set(childUris)].map(describeEntry);
    },
    async copyDocument({ uri, targetPath }) {
      storedFiles.set(targetPath, Buffer.from(documents.get(uri)!));
      throwConfiguredError(uri);
      copiedUris.push(uri);
    },
    releaseUnusedAccess: async () => undefined,
    subscribeToIncomingDocuments: () => () => undefined,
  };
  return { ...picker, documents, errorCodesByUri, copiedUris, describeEntry };
}
