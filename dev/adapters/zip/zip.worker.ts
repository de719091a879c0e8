import type { ZipArchive } from '@endleaf/frontend/src/shared/bridge/zip-archive';
import { getFileHandle, getStoredFile } from '../storage/opfs';
import { exposeWorkerFunctions } from '../worker-rpc';
import { extractBlobEntry } from './extract-blob-entry';

exposeWorkerFunctions({
  async extractEntry({ archivePath, entryName, outputDirectory }) {
    const bytes = await extractBlobEntry(await getStoredFile(archivePath), entryName);
    const fileHandle = await getFileHandle(`${outputDirectory}/${entryName}`, { create: true });
    const stream = await fileHandle.createWritable();
    await stream.write(bytes);
    await stream.close();
  },
} satisfies ZipArchive);
