import { EngineError } from '@endleaf/contracts/engine/engine-error';
import { listZipEntries, readZipEntry, type ZipEntry } from '../archive/zip-reader';
import type { RangeReader } from '../host/range-reader';
import { findElements, parseOptionalXml, type XmlElement } from '../metadata/xml';

export interface ManifestItem {
  attributes: XmlElement['attributes'];
  entry: ZipEntry;
}

export interface EpubArchive {
  /** Resolves a relative URL against an entry, or against the archive's root. */
  findEntry(href: string | undefined, base?: ZipEntry): ZipEntry | undefined;
}

export interface EpubPackage extends EpubArchive {
  packageEntry: ZipEntry;
  document: XmlElement;
  /** Both lists omit items whose file is missing from the archive. */
  manifest: ManifestItem[];
  spine: ManifestItem[];
}

/** Never requested. `URL` resolves relative paths consistently only under a standard scheme. */
const ARCHIVE_ORIGIN = 'https://archive.invalid';

/** Real books differ from their manifests in letter case, normalisation and percent-encoding. */
function createEntryKey(path: string, baseKey = ARCHIVE_ORIGIN): string | undefined {
  const relativeUrl = path.normalize().replaceAll('\\', '/');
  if (!URL.canParse(relativeUrl, baseKey)) return undefined;
  const { pathname } = new URL(relativeUrl, baseKey);
  const decodeAscii = (escape: string): string =>
    String.fromCharCode(parseInt(escape.slice(1), 16));
  return `${ARCHIVE_ORIGIN}${pathname.replace(/%(?!23|3f)[2-7][\da-f]/gi, decodeAscii).toLowerCase()}`;
}

function getEntryKey({ filename }: ZipEntry): string | undefined {
  return createEntryKey(`/${filename.replace(/^\/+/, '').replace(/[#?]/g, encodeURIComponent)}`);
}

export async function openEpubArchive(file: RangeReader): Promise<EpubArchive> {
  const entries = await listZipEntries(file);
  const entriesByKey = new Map(entries.map((entry) => [getEntryKey(entry), entry]));
  return {
    findEntry: (href, base) =>
      href ? entriesByKey.get(createEntryKey(href, base && getEntryKey(base))) : undefined,
  };
}

export async function readXmlEntry(entry: ZipEntry | undefined): Promise<XmlElement> {
  return parseOptionalXml(entry ? await readZipEntry(entry) : '');
}

export async function readEpubPackage(archive: EpubArchive): Promise<EpubPackage> {
  const container = await readXmlEntry(archive.findEntry('META-INF/container.xml'));
  const packageEntry = archive.findEntry(
    findElements(container, 'rootfile')[0]?.attributes['full-path'],
  );
  if (!packageEntry) throw new EngineError('corruptFile', 'EPUB has no package document');
  const document = await readXmlEntry(packageEntry);
  const manifest = findElements(document, 'item').flatMap(({ attributes }) => {
    const entry = archive.findEntry(attributes.href, packageEntry);
    return entry ? [{ attributes, entry }] : [];
  });
  const itemsById = new Map(manifest.map((item) => [item.attributes.id, item]));
  const spine = findElements(document, 'itemref').flatMap(
    ({ attributes }) => itemsById.get(attributes.idref) ?? [],
  );
  if (spine.length === 0) throw new EngineError('corruptFile', 'EPUB spine names no archive entry');
  return { ...archive, packageEntry, document, manifest, spine };
}
