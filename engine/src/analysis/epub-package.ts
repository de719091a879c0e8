import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { createEntryFinder, resolveReference } from '../archive/epub-paths';
import { listZipEntries, readZipEntry, type ZipEntry } from '../archive/zip-reader';
import type { RangeReader } from '../host/range-reader';
import { findElements, parseOptionalXml, type XmlElement } from '../metadata/xml';

export interface ManifestItem {
  attributes: XmlElement['attributes'];
  entry: ZipEntry;
}

export interface EpubPackage {
  /** Resolves a relative URL against an entry, or against the archive's root. */
  findEntry(href: string | undefined, base?: ZipEntry): ZipEntry | undefined;
  packageEntry: ZipEntry;
  document: XmlElement;
  /** Both lists omit items whose file is missing from the archive. */
  manifest: ManifestItem[];
  spine: ManifestItem[];
}

export async function readXmlEntry(entry: ZipEntry | undefined): Promise<XmlElement> {
  return parseOptionalXml(entry ? await readZipEntry(entry) : '');
}

export async function readEpubPackage(file: RangeReader): Promise<EpubPackage> {
  const findEntryByPath = createEntryFinder(await listZipEntries(file));
  const findEntry: EpubPackage['findEntry'] = (href, base) =>
    href ? findEntryByPath(resolveReference(href, base?.filename ?? '').path) : undefined;
  const container = await readXmlEntry(findEntry('META-INF/container.xml'));
  const packageEntry = findEntry(findElements(container, 'rootfile')[0]?.attributes['full-path']);
  if (!packageEntry) throw new EngineError('corruptFile', 'EPUB has no package document');
  const document = await readXmlEntry(packageEntry);
  const manifest = findElements(document, 'item').flatMap(({ attributes }) => {
    const entry = findEntry(attributes.href, packageEntry);
    return entry ? [{ attributes, entry }] : [];
  });
  const itemsById = new Map(manifest.map((item) => [item.attributes.id, item]));
  const spine = findElements(document, 'itemref').flatMap(
    ({ attributes }) => itemsById.get(attributes.idref) ?? [],
  );
  if (spine.length === 0) throw new EngineError('corruptFile', 'EPUB spine names no archive entry');
  return { findEntry, packageEntry, document, manifest, spine };
}
