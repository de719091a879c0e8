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

export async function resolveParent(
  path: string,
  options?: { create: boolean },
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const segments = path.split('/');
  const name = segments.pop() as string;
  return { directory: await getDirectoryHandle(segments, options), name };
}

export async function getFileHandle(
  path: string,
  options?: { create: boolean },
): Promise<FileSystemFileHandle> {
  const { directory, name } = await resolveParent(path, options);
  return directory.getFileHandle(name, options);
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
