import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { createNativeFileStorage, excludeIncomingFilesFromBackup } from './file-storage.adapter';

function createFileSystem() {
  return {
    DocumentDirectoryPath: '/documents',
    mkdir: jest.fn(),
  } as unknown as typeof ReactNativeFs;
}

test('hashes a file with the hasher instead of the library that serves reads', async () => {
  const fileStorage = createNativeFileStorage(createFileSystem(), {
    hash: async (path, algorithm) => `${algorithm}:${path}`,
  });
  expect(await fileStorage.computeFileHash({ path: 'incoming/job' })).toBe(
    'sha256:/documents/incoming/job',
  );
});

test('excludes the whole incoming directory from backups', async () => {
  const fileSystem = createFileSystem();
  await excludeIncomingFilesFromBackup(fileSystem);
  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/incoming', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
