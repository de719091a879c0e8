import { BlobReader, configure, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

configure({ useWebWorkers: false, chunkSize: 4 * 1024 * 1024 });

/** Like the phone's library, this reads the central directory on every call. */
export async function extractBlobEntry(
  archive: Blob,
  entryName: string,
): Promise<Uint8Array<ArrayBuffer>> {
  if (entryName.split('/').includes('..'))
    throw new Error(`Unsafe ZIP entry: entryName=${entryName}`);
  for await (const entry of new ZipReader(new BlobReader(archive)).getEntriesGenerator()) {
    if (entry.filename === entryName && !entry.directory)
      return entry.getData(new Uint8ArrayWriter());
  }
  throw new Error(`ZIP entry not found: entryName=${entryName}`);
}
