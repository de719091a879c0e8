import { expectVisibleText, importAndOpenBook } from '../support/book-actions';
import { createEpubFile } from '../support/book-fixtures';
import { test } from '../support/preview-test';

const LOCAL_HEADER_OFFSETS = { method: 8, checksum: 14 };
const CENTRAL_HEADER_OFFSETS = { method: 10, localHeader: 42 };
const METHODS = { deflate: 8, deflate64: 9 };

test('a book opens with Deflate64 entries, stale local headers and trailing data', async ({
  page,
}) => {
  const file = createEpubFile({ chapters: [{ title: 'One', body: '<p>Repacked text.</p>' }] });
  const archive = Buffer.from(file.buffer);
  let offset = -1;
  while ((offset = archive.indexOf('PK\x01\x02', offset + 1)) >= 0) {
    const centralHeader = archive.subarray(offset);
    const localHeader = archive.subarray(
      centralHeader.readUInt32LE(CENTRAL_HEADER_OFFSETS.localHeader),
    );
    localHeader.writeUInt32LE(1, LOCAL_HEADER_OFFSETS.checksum);
    if (localHeader.readUInt16LE(LOCAL_HEADER_OFFSETS.method) !== METHODS.deflate) continue;
    // A Deflate stream without a match of 258 bytes is also a Deflate64 stream.
    localHeader.writeUInt16LE(METHODS.deflate64, LOCAL_HEADER_OFFSETS.method);
    centralHeader.writeUInt16LE(METHODS.deflate64, CENTRAL_HEADER_OFFSETS.method);
  }
  await importAndOpenBook(page, { ...file, buffer: Buffer.concat([archive, Buffer.alloc(5000)]) });
  await expectVisibleText(page, 'Repacked text.');
});
