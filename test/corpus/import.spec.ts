import path from 'node:path';
import { readCorpusManifest, resolveCorpusPath } from '../support/corpus';
import { importFiles } from '../support/import-files';
import { expect, querySql, test } from '../support/preview-test';

interface CorpusRow {
  file: string;
  expected: { state?: string; pageCount?: number; hasEmbeddedCover?: boolean; password?: string };
}

test('every corpus file ends in its expected state, with its page count and cover', async ({
  page,
}) => {
  test.setTimeout(240_000);
  const manifest = readCorpusManifest('files.json') as CorpusRow[];
  await importFiles(
    page,
    manifest.map(({ file }) => resolveCorpusPath('files', file)),
  );

  const jobs = await querySql(
    page,
    `SELECT fileName, state, error, record ->> '$.contentInfo.pageCount' AS pageCount, coverUri
     FROM importJobs LEFT JOIN items ON items.id = itemId`,
  );
  expect(jobs).toHaveLength(manifest.length);
  for (const { file, expected } of manifest) {
    const job = jobs.find(({ fileName }) => fileName === path.basename(file))!;
    // A PDF that needs a password is imported, and is analysed once the user has entered it.
    expect.soft(job.state, `${file}: error=${job.error}`).toBe(expected.state ?? 'done');
    if (expected.pageCount !== undefined && expected.state !== undefined)
      expect.soft(job.pageCount, file).toBe(expected.pageCount);
    if (expected.hasEmbeddedCover) expect.soft(job.coverUri, file).not.toBeNull();
  }
});
