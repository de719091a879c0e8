import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import type { FileStorage } from '../../shared/bridge/file-storage';
import { STORAGE_DIRECTORIES } from '../../shared/domain/storage-paths';

type FileSystemLibrary = typeof ReactNativeFs;

export function createPathResolver(fileSystem: FileSystemLibrary): (path: string) => string {
  return (path) => {
    const isCached = path.split('/')[0] === STORAGE_DIRECTORIES.cache;
    return `${isCached ? fileSystem.CachesDirectoryPath : fileSystem.DocumentDirectoryPath}/${path}`;
  };
}

/** On iOS, the exclusion covers every file that any module later writes below the directory. */
export function excludeIncomingFilesFromBackup(fileSystem: FileSystemLibrary): Promise<void> {
  return fileSystem.mkdir(createPathResolver(fileSystem)(STORAGE_DIRECTORIES.incoming), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export function createNativeFileStorage(
  fileSystem: FileSystemLibrary,
  hasher: { hash(path: string, algorithm: 'sha256'): Promise<string> } = fileSystem,
): FileStorage {
  const resolvePath = createPathResolver(fileSystem);
  // Moving and removing each test for existence first, which a concurrent call would invalidate.
  const mutex = new Mutex();

  function createParentDirectory(path: string): Promise<void> {
    return fileSystem.mkdir(resolvePath(path.slice(0, path.lastIndexOf('/'))));
  }

  async function removeIfPresent(path: string): Promise<void> {
    if (await fileSystem.exists(resolvePath(path))) await fileSystem.unlink(resolvePath(path));
  }

  return {
    getUri: ({ path }) =>
      `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`,
    async getFileSize({ path }) {
      return (await fileSystem.exists(resolvePath(path)))
        ? (await fileSystem.stat(resolvePath(path))).size
        : null;
    },
    computeFileHash: ({ path }) => hasher.hash(resolvePath(path), 'sha256'),
    readRange: ({ path, offset, length }) =>
      fileSystem.read(resolvePath(path), length, offset, 'base64'),
    async writeFile({ path, content, encoding }) {
      await createParentDirectory(path);
      await fileSystem.writeFile(resolvePath(path), content, encoding);
    },
    moveFile: ({ sourcePath, targetPath }) =>
      mutex.runExclusive(async () => {
        // iOS refuses to move onto an existing file. `stat` rejects for a missing source, so the
        // target is removed only when it can be replaced.
        await Promise.all([
          fileSystem.stat(resolvePath(sourcePath)),
          createParentDirectory(targetPath),
        ]);
        await removeIfPresent(targetPath);
        await fileSystem.moveFile(resolvePath(sourcePath), resolvePath(targetPath));
      }),
    removePath: ({ path }) => mutex.runExclusive(() => removeIfPresent(path)),
    async listDirectory({ path }) {
      if (!(await fileSystem.exists(resolvePath(path)))) return [];
      return (await fileSystem.readDir(resolvePath(path))).map((entry) => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        sizeBytes: entry.isDirectory() ? 0 : entry.size,
        modifiedAt: entry.mtime?.getTime() ?? 0,
      }));
    },
    getFreeBytes: async () => (await fileSystem.getFSInfo()).freeSpace,
  };
}
