import { createZipArchiveAdapter } from './zip.adapter';

const REQUEST = {
  archivePath: 'files/a.cbz',
  entryName: 'Issue #1/01.jpg',
  outputDirectory: 'cache/0.partial',
};
const resolvePath = (path: string) => `/data/${path}`;

test('extracts only the named entry, between absolute paths', async () => {
  const unzip = jest.fn().mockResolvedValue('');
  await createZipArchiveAdapter({ library: { unzip }, resolvePath }).extractEntry(REQUEST);
  expect(unzip).toHaveBeenCalledWith('/data/files/a.cbz', '/data/cache/0.partial', {
    entries: ['Issue #1/01.jpg'],
  });
});

test('rejects when the library does', async () => {
  const unzip = jest.fn().mockRejectedValue(new Error('ERR_INVALID_ARGS'));
  await expect(
    createZipArchiveAdapter({ library: { unzip }, resolvePath }).extractEntry(REQUEST),
  ).rejects.toThrow('ERR_INVALID_ARGS');
});
