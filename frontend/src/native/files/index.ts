import * as fileSystem from '@dr.pogodin/react-native-fs';
import blobUtil from 'react-native-blob-util';
import {
  createNativeFileStorage,
  createPathResolver,
  excludeIncomingFilesFromBackup,
} from './file-storage.adapter';

/** Converts a `FileStorage` path to an absolute path without a scheme. */
export const resolveStoragePath = createPathResolver(fileSystem);

// react-native-fs hashes on the thread that serves its reads, so importing a large file would
// stall the open book. react-native-blob-util hashes on other threads on both platforms.
export const fileStorage = createNativeFileStorage(fileSystem, blobUtil.fs);

void excludeIncomingFilesFromBackup(fileSystem);
