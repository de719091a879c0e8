import type { unzip } from 'react-native-zip-archive';
import type { ZipArchive } from '../../shared/bridge/zip-archive';

export function createZipArchiveAdapter({
  library,
  resolvePath,
}: {
  library: { unzip: typeof unzip };
  resolvePath: (path: string) => string;
}): ZipArchive {
  return {
    // The library's `signal` option cancels every running operation, so none is passed.
    async extractEntry({ archivePath, entryName, outputDirectory }) {
      await library.unzip(resolvePath(archivePath), resolvePath(outputDirectory), {
        entries: [entryName],
      });
    },
  };
}
