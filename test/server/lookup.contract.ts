import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { formatDumpLine } from '../../dev/backend/sample-catalog';
import {
  importCovers,
  importDumpLines,
  readDumpLines,
} from '../../server/src/catalog/catalog-import.service';
import { createApiClient } from '../support/api-client';

const createWorkLine = (id, title, authorId, fields = {}) =>
  formatDumpLine('work', {
    key: `/works/OL${id}W`,
    title,
    authors: [{ type: { key: '/type/author_role' }, author: { key: `/authors/OL${authorId}A` } }],
    ...fields,
  });

const DUMP_LINES = [
  formatDumpLine('edition', {
    key: '/books/OL1M',
    title: 'The Élan Papers',
    subtitle: 'A Novel',
    isbn_10: ['0-00-000006-X'],
    works: [{ key: '/works/OL1W' }],
    covers: [-1, 8, 7],
  }),
  createWorkLine(1, 'The Élan Papers', 1, {
    subjects: ['Mystery'],
    description: { type: '/type/text', value: 'A summary.' },
  }),
  createWorkLine(2, 'Poems', 1),
  createWorkLine(3, 'Poems', 2),
  createWorkLine(4, 'Poems', 2),
  createWorkLine(4, 'Poems', 2),
  formatDumpLine('author', { key: '/authors/OL1A', name: 'Anne Brontë' }),
  formatDumpLine('author', { key: '/authors/OL2A', name: 'Emily Brontë' }),
  formatDumpLine('redirect', { key: '/works/OL9W', location: '/works/OL1W' }),
  '/type/work\t/works/OL8W\t1\t2026\t{"key":',
];

export function describeLookupContract({ anonymousClient, dependencies, urls }) {
  const findMatch = async (query) =>
    (await anonymousClient.requestJson('GET', `/lookup?${new URLSearchParams(query)}`)).match;
  const compressedDump = gzipSync(`\ufeff${DUMP_LINES.join('\r\n')}\r\n`);
  let directory;
  let importSummary;

  function importDump(content) {
    const dumpPath = path.join(directory, 'dump.txt.gz');
    writeFileSync(dumpPath, content);
    return importDumpLines(dependencies.dataStore.catalog, readDumpLines(dumpPath));
  }

  beforeAll(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'endleaf-catalog-'));
    mkdirSync(path.join(directory, 'nested'));
    writeFileSync(path.join(directory, 'nested/0000000007-M.jpg'), 'cover');
    importSummary = {
      ...(await importDump(compressedDump)),
      coverCount: await importCovers(dependencies.blobStore, directory),
    };
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  it('imports a compressed dump with a byte order mark and CRLF line ends', () => {
    expect(importSummary).toEqual({
      importedCount: 8,
      skippedCount: 1,
      malformedCount: 1,
      coverCount: 1,
    });
  });

  it('fails on a truncated dump', async () => {
    await expect(importDump(compressedDump.subarray(0, 100))).rejects.toMatchObject({
      message: 'unexpected end of file',
    });
  });

  it.each([
    { isbn: '000000006x' },
    { isbn: '978-0-00-000006-4' },
    { title: 'elan papers' },
    { title: 'The Elan Papers: A Novel', author: 'Bronte, A.' },
    { isbn: '9780000000999', title: 'The Élan Papers' },
  ])('finds a book by %j', async (query) => {
    expect(await findMatch(query)).toEqual({
      title: 'The Élan Papers',
      authors: ['Anne Brontë'],
      subjects: ['Mystery'],
      description: 'A summary.',
      coverBase64: btoa('cover'),
    });
  });

  it('resolves a shared title by its author, despite duplicate works', async () => {
    expect(await findMatch({ title: 'Poems', author: 'Emily Brontë' })).toMatchObject({
      authors: ['Emily Brontë'],
      coverBase64: null,
    });
  });

  it.each([
    { title: 'Poems' },
    { title: 'Poems', author: 'Bronte' },
    { title: 'Elan Papers', author: 'E. Brontë' },
    { title: 'Elan' },
    { title: '%\u0000' },
    { isbn: '1' },
  ])('finds nothing for %j', async (query) => {
    expect(await findMatch(query)).toBeNull();
  });

  it('requires an ISBN or a title', async () => {
    expect((await anonymousClient.sendRequest('GET', '/lookup?author=Bronte')).status).toBe(400);
  });

  it('limits lookups for each client network', async () => {
    jest.replaceProperty(dependencies.rateLimits.lookupsByAddress, 'maxCount', 1);
    const statuses = [];
    for (const address of ['2001:db8::1', '2001:db8::2', '2001:db8:1::1'])
      statuses.push(
        (
          await createApiClient(urls, { 'x-forwarded-for': address }).sendRequest(
            'GET',
            '/lookup?title=Poems',
          )
        ).status,
      );
    expect(statuses).toEqual([200, 429, 200]);
  });
}
