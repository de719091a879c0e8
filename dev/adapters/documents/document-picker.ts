import type {
  DocumentEntry,
  DocumentPicker,
} from '@endleaf/frontend/src/shared/bridge/document-picker';
import { putDocuments, removeDocument } from './document-store';
import { assertAccess, describeDocument, fakeProvider } from './fake-provider';

function showFileInput(
  properties: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...properties,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

/** Each file gets its own root, because two picked files may share a name. */
export async function storeFiles(files: File[]): Promise<DocumentEntry[]> {
  const rows = files.map((file): [string, File] => [`${crypto.randomUUID()}/${file.name}`, file]);
  await putDocuments(rows);
  return rows.map(([path, file]) => describeDocument(path, file));
}

/** Replaces the snapshot of the directory at `path`, which a rescan then sees as changed. */
async function storeDirectory(path: string, rows: [string, File][]): Promise<DocumentEntry> {
  await removeDocument(path);
  // The store holds only files, so a hidden one keeps an empty directory in existence.
  await putDocuments([...rows, [`${path}/.directory`, new File([], '')]]);
  return describeDocument(path, null);
}

async function readDroppedTree(entry: FileSystemEntry): Promise<[string, File][]> {
  if (entry.isFile) {
    const file = await new Promise<File>((resolve, reject) =>
      (entry as FileSystemFileEntry).file(resolve, reject),
    );
    return [[entry.fullPath, file]];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const rows: [string, File][][] = [];
  for (;;) {
    const children = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (children.length === 0) return rows.flat();
    rows.push(...(await Promise.all(children.map(readDroppedTree))));
  }
}

async function storeDroppedItem(item: DataTransferItem): Promise<DocumentEntry[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) {
    const rootName = crypto.randomUUID();
    const rows = await readDroppedTree(entry);
    return [
      await storeDirectory(
        rootName + entry.fullPath,
        rows.map(([path, file]) => [rootName + path, file]),
      ),
    ];
  }
  const file = item.getAsFile();
  return storeFiles(file ? [file] : []);
}

/** Opens the browser's own dialogs. Dropping files on the app stands in for "Open with". */
export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    ...fakeProvider,
    pickFiles: async ({ isSingleImage } = {}) =>
      storeFiles(await showFileInput(isSingleImage ? { accept: 'image/*' } : { multiple: true })),
    async pickDirectory() {
      assertAccess();
      const files = await showFileInput({ webkitdirectory: true });
      const name = files[0]?.webkitRelativePath.split('/')[0];
      if (name === undefined) return null;
      return storeDirectory(
        name,
        files.map((file) => [file.webkitRelativePath, file]),
      );
    },
    subscribeToIncomingDocuments(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener(
        'drop',
        (event) => {
          event.preventDefault();
          const items = [...(event.dataTransfer?.items ?? [])].filter(
            ({ kind }) => kind === 'file',
          );
          if (items.length === 0) return;
          void Promise.all(items.map(storeDroppedItem)).then((entries) => listener(entries.flat()));
        },
        options,
      );
      return () => controller.abort();
    },
  };
}
