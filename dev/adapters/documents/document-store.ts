import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { documentProviderControls } from './document-provider.controls';

const persistedFiles = createStore('endleaf-documents', 'files');

/** The picked files by path. A browser forgets them on reload, so IndexedDB holds a snapshot. */
const pendingFiles = entries<string, File>(persistedFiles).then((rows) => new Map(rows));
const pendingRestoredRoots = pendingFiles.then(
  (files) => new Set([...files.keys()].map(getRootName)),
);

function getRootName(path: string): string {
  return path.split('/', 1)[0] as string;
}

export async function putDocuments(rows: [path: string, file: File][]): Promise<void> {
  const [files, restoredRoots] = await Promise.all([pendingFiles, pendingRestoredRoots]);
  for (const [path, file] of rows) {
    files.set(path, file);
    restoredRoots.delete(getRootName(path));
  }
  // Over the browser's quota, the files stay readable until the next reload.
  if (documentProviderControls.getValues().isAccessPersistent)
    await setMany(rows, persistedFiles).catch(console.warn);
}

async function removeMatchingDocuments(isMatch: (path: string) => boolean): Promise<void> {
  const files = await pendingFiles;
  const paths = [...files.keys()].filter(isMatch);
  paths.forEach((path) => files.delete(path));
  if (paths.length > 0) await delMany(paths, persistedFiles);
}

/** Removes a file or a directory tree. */
export function removeDocument(removedPath: string): Promise<void> {
  return removeMatchingDocuments((path) => `${path}/`.startsWith(`${removedPath}/`));
}

/** Removes the trees that were picked before the last reload, except those with a retained path. */
export async function removeRestoredDocuments(retainedPaths: string[]): Promise<void> {
  const restoredRoots = await pendingRestoredRoots;
  const retainedRoots = new Set(retainedPaths.map(getRootName));
  await removeMatchingDocuments(
    (path) => restoredRoots.has(getRootName(path)) && !retainedRoots.has(getRootName(path)),
  );
}

export async function getDocument(path: string): Promise<File | undefined> {
  return (await pendingFiles).get(path);
}

/** Returns a directory's children by path. The value for a subdirectory is null. */
export async function listDocuments(directoryPath: string): Promise<Map<string, File | null>> {
  const prefix = `${directoryPath}/`;
  const children = new Map<string, File | null>();
  for (const [path, file] of await pendingFiles) {
    if (!path.startsWith(prefix)) continue;
    const separatorIndex = path.indexOf('/', prefix.length);
    if (separatorIndex < 0) children.set(path, file);
    else children.set(path.slice(0, separatorIndex), null);
  }
  return children;
}
