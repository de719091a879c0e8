import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { documentProviderControls } from '../../dev/adapters/documents/document-provider.controls';
import { buildEpub, type EpubOptions } from '../../dev/file-builders/build-epub';

export function buildPlainJpeg(background = 'teal', width = 240, height = 360) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function buildBookFile(title: string, options: Partial<EpubOptions> = {}) {
  const chapters = [{ title: 'One', body: '<p>The ferry left at dawn.</p>' }];
  return { name: `${title}.epub`, buffer: buildEpub({ title, chapters, ...options }) };
}

export function writeDirectoryTree(
  outputDirectory: string,
  files: Record<string, string | Uint8Array>,
) {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(outputDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return outputDirectory;
}

export function setProviderControls(
  page: Page,
  changes: Parameters<typeof documentProviderControls.setValues>[0],
) {
  return page.evaluate(
    (values) => window.endleaf.importing.providerControls.setValues(values),
    changes,
  );
}

/** Counts the stored books, covers and temporary files. */
export function countStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const countEntries = async (path: string) =>
      (await window.endleaf.services.adapters.fileStorage.listDirectory({ path })).length;
    return {
      files: await countEntries('files'),
      covers: await countEntries('covers'),
      temporary: await countEntries('incoming/import'),
    };
  });
}
