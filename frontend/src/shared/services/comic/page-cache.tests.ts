import fc from 'fast-check';
import { createMemoryFileStorage } from '../../../../../test/fakes/memory-file-storage';
import { getPagePath } from './comic-archive';
import { PageCache } from './page-cache';

const PAGE_BYTES = 10;

function createCache({ isSequential = false, capacity = 3 } = {}) {
  const fileStorage = createMemoryFileStorage();
  const batches: number[][] = [];
  const cache = new PageCache({
    fileStorage,
    directory: 'cache',
    maxBytes: capacity * PAGE_BYTES,
    archive: {
      pageCount: 100,
      isSequential,
      async extractPages({ pageIndices, outputDirectory }) {
        batches.push(pageIndices);
        for (const index of pageIndices)
          fileStorage.files.set(
            getPagePath(outputDirectory, index),
            Buffer.alloc(PAGE_BYTES, index),
          );
      },
    },
  });
  const readPage = (
    pageIndex: number,
    { priority = 0, signal = new AbortController().signal, beforeRead = async () => {} } = {},
  ) =>
    cache.readPage({ pageIndex, priority, signal }, async ({ path }) => {
      await beforeRead();
      return fileStorage.files.get(path)?.[0];
    });
  return { files: fileStorage.files, batches, readPage };
}

test('serves any sequence of pages within its size limit', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(20)), fc.boolean(), async (pageIndices, isSequential) => {
      const { files, readPage } = createCache({ isSequential });
      for (const pageIndex of pageIndices) {
        expect(await readPage(pageIndex)).toBe(pageIndex);
        expect(files.size).toBeLessThanOrEqual(3);
      }
    }),
  ));

test('extracts by priority, once per page, and skips aborted requests', async () => {
  const { batches, readPage } = createCache();
  await Promise.allSettled([
    readPage(1),
    readPage(2, { priority: -5 }),
    readPage(9, { signal: AbortSignal.abort() }),
    readPage(3),
    readPage(1),
  ]);
  expect(batches).toEqual([[1], [3], [2]]);
});

test('keeps a page while it is being read', async () => {
  const { readPage } = createCache({ capacity: 1 });
  expect(await readPage(1, { beforeRead: async () => void (await readPage(2)) })).toBe(1);
});

test('extracts a page again after the system purges the cache', async () => {
  const { files, readPage } = createCache();
  await readPage(1);
  files.clear();
  expect(await readPage(1)).toBe(1);
});

test('pages backwards through a sequential archive in batches', async () => {
  const { batches, readPage } = createCache({ isSequential: true, capacity: 20 });
  for (let pageIndex = 50; pageIndex > 34; pageIndex -= 1) await readPage(pageIndex);
  expect(batches.map((batch) => batch.length)).toEqual([8, 8]);
});
