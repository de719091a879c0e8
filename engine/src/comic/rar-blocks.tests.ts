import fc from 'fast-check';
import { buildCbr } from '../../../dev/file-builders/build-cbr';
import { scanRarBlocks } from './rar-blocks';

function scanBytes(bytes: Uint8Array) {
  return scanRarBlocks({
    handle: 'archive',
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  });
}

const pagesArbitrary = fc
  .array(fc.integer({ min: 1, max: 40_000 }), { minLength: 1, maxLength: 5 })
  .map((sizes) => sizes.map((size, index) => Buffer.alloc(size, index + 1)));

test('locates the data of every entry', () =>
  fc.assert(
    fc.asyncProperty(pagesArbitrary, async (pages) => {
      const archive = buildCbr({ pages });
      const { layout } = await scanBytes(archive);
      expect(
        layout.spans.map(([, start, end], index) =>
          pages[index].equals(archive.subarray(start, end)),
        ),
      ).toEqual(pages.map(() => true));
    }),
  ));

test('reports an archive that ends inside an entry as truncated', () =>
  fc.assert(
    fc.asyncProperty(pagesArbitrary, fc.nat(), async (pages, distance) => {
      const archive = buildCbr({ pages });
      const [start, , end] = (await scanBytes(archive)).layout.spans.at(-1)!;
      await expect(
        scanBytes(archive.subarray(0, start + 1 + (distance % (end - start - 1)))),
      ).rejects.toMatchObject({ code: 'truncatedFile' });
    }),
  ));

test.each([
  ['encryptedArchive', 'Rar!\x1a\x07\x00\x00\x00\x73\x80\x00\x0d\x00'],
  ['corruptFile', 'Rar!\x1a\x07\x00'],
  ['corruptFile', 'Rar!\x1a\x07\x01\x00'],
])('rejects with %s', async (code, header) => {
  await expect(scanBytes(Buffer.from(header.padEnd(64, '\0'), 'latin1'))).rejects.toMatchObject({
    code,
  });
});
