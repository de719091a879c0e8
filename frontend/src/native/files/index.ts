import * as fileSystem from '@dr.pogodin/react-native-fs';
import { createNativeFileStorage, createPathResolver } from './file-storage.adapter';

/** Converts a `FileStorage` path to an absolute path without a scheme. */
export const resolveStoragePath = createPathResolver(fileSystem);

export const fileStorage = createNativeFileStorage(fileSystem);
