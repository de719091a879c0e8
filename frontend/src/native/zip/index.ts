import { unzip } from 'react-native-zip-archive';
import type { ZipArchive } from '../../shared/bridge/zip-archive';
import { resolveStoragePath } from '../files';
import { createZipArchiveAdapter } from './zip.adapter';

export function createNativeZipArchive(): ZipArchive {
  return createZipArchiveAdapter({ library: { unzip }, resolvePath: resolveStoragePath });
}
