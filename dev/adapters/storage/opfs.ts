/** The service worker answers requests under this path from OPFS, like `file://` on a phone. */
export const STORAGE_URL_PREFIX = '/storage/';

const ROOT_DIRECTORY_NAME = 'storage';

export async function getDirectoryHandle(
  segments: readonly string[],
  options?: { create: boolean },
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const segment of [ROOT_DIRECTORY_NAME, ...segments])
    directory = await directory.getDirectoryHandle(segment, options);
  return directory;
}

/** Resolving a directory costs one round trip to the browser process per path segment. */
const directoriesByPath = new Map<string, FileSystemDirectoryHandle>();

/** Runs `operation` on the parent directory of `path`. With `create`, a missing parent is created. */
export async function accessEntry<Result>(
  path: string,
  operation: (directory: FileSystemDirectoryHandle, name: string) => Promise<Result>,
  options?: { create: boolean },
): Promise<Result> {
  const segments = path.split('/');
  const name = segments.pop() as string;
  const directoryPath = segments.join('/');
  const cachedDirectory = directoriesByPath.get(directoryPath);
  // The cached directory may have been removed.
  const result = cachedDirectory ? await ignoreNotFound(operation(cachedDirectory, name)) : null;
  if (result !== null) return result;
  const directory = await getDirectoryHandle(segments, options);
  directoriesByPath.set(directoryPath, directory);
  return operation(directory, name);
}

export function getFileHandle(
  path: string,
  options?: { create: boolean },
): Promise<FileSystemFileHandle> {
  return accessEntry(path, (directory, name) => directory.getFileHandle(name, options), options);
}

export async function getStoredFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

/** Resolves to null when `operation` fails because its entry does not exist. */
export async function ignoreNotFound<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}
