import type { FileFacts } from '@endleaf/contracts/engine/analysis-jobs';
import { EngineError } from '@endleaf/contracts/engine/engine-error';
import type { JobContext } from '../jobs/job.types';
import { readOpfFields } from '../metadata/opf-fields';
import { findElements } from '../metadata/xml';
import { createEpubCover } from './epub-cover';
import { type EpubPackage, readEpubPackage, readXmlEntry } from './epub-package';

/** Every DRM scheme encrypts the reading order. Font obfuscation lists only fonts. */
async function isCopyProtected({ findEntry, spine }: EpubPackage): Promise<boolean> {
  const encryption = await readXmlEntry(findEntry('META-INF/encryption.xml'));
  const encryptedEntries = new Set(
    findElements(encryption, 'cipherreference').map(({ attributes }) => findEntry(attributes.uri)),
  );
  // Kobo encrypts the content without listing it in encryption.xml.
  const hasKoboKeys = findElements(await readXmlEntry(findEntry('rights.xml')), 'kdrm').length > 0;
  return hasKoboKeys || spine.some(({ entry }) => encryptedEntries.has(entry));
}

export async function analyzeEpub(context: JobContext): Promise<FileFacts> {
  const book = await readEpubPackage(context.file);
  if (await isCopyProtected(book))
    throw new EngineError('copyProtected', 'EPUB spine is encrypted');
  return {
    contentInfo: { parser: 'epub', pageCount: null },
    embedded: readOpfFields(book.document),
    firstPages: [],
    coverBase64: await createEpubCover(context, book),
  };
}
