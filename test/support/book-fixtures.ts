import sharp from 'sharp';
import { buildEpub, type EpubOptions, renderParagraphs } from '../../dev/file-builders/build-epub';
import { generateParagraphs } from '../../dev/file-builders/generate-prose';
import { createSeededRandom } from '../../dev/file-builders/seeded-random';

export const BOOK_TITLE = 'The Harbour Ledger';

/** Paragraph P of chapter C starts with the unique word `Entry<C>x<P>:`. */
export function generateChapterParagraphs(chapterNumber: number, paragraphCount: number) {
  return generateParagraphs(createSeededRandom(chapterNumber), paragraphCount).map(
    (paragraph, index) => `Entry${chapterNumber}x${index + 1}: ${paragraph}`,
  );
}

export function generateChapters(chapterCount: number, paragraphCount: number) {
  return Array.from({ length: chapterCount }, (_, index) => ({
    title: `Chapter ${index + 1}`,
    body: `<h1>Chapter ${index + 1}</h1>${renderParagraphs(generateChapterParagraphs(index + 1, paragraphCount))}`,
  }));
}

export function createEpubFile(options: Partial<EpubOptions> = {}) {
  return {
    name: 'book.epub',
    buffer: buildEpub({ title: BOOK_TITLE, chapters: generateChapters(7, 30), ...options }),
  };
}

export async function createImageResource(href: string) {
  const content = await sharp({
    create: { width: 600, height: 900, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  return { href, mediaType: 'image/jpeg', content };
}
