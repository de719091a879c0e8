import { getFormatByFileName } from './file-format';

const SYSTEM_NAME_PATTERN =
  /^(?:\.|~\$)|^(?:__MACOSX|thumbs\.db|ehthumbs\.db|desktop\.ini|\$recycle\.bin|system volume information|lost\+found|lost\.dir|@eaDir|#recycle|#snapshot|icon\r)$/i;
/** A title can start with an ellipsis, which does not hide it. */
const ELLIPSIS_PATTERN = /^\.{3}/;
const CALIBRE_LIBRARY_FILE_PATTERN =
  /^(?:metadata\.db|metadata_db_prefs_backup\.json|full-text-search\.db)/;

/** True for hidden entries and for those that an operating system, a NAS or Calibre maintains. */
export function isSystemName(name: string): boolean {
  return (
    (SYSTEM_NAME_PATTERN.test(name) && !ELLIPSIS_PATTERN.test(name)) ||
    CALIBRE_LIBRARY_FILE_PATTERN.test(name)
  );
}

/** Calibre names a book's directory `Title (id)`, inside a directory for its author. */
export function isCalibreBookDirectory(name: string): boolean {
  return / \(\d+\)$/.test(name);
}

/** Finds a directory's sidecars. They apply only where every book file is a format of one book. */
export function findSidecars<Entry extends { name: string }>(
  files: readonly Entry[],
): { metadata: Entry; cover: Entry | undefined } | null {
  const metadata = files.find(({ name }) => name.toLowerCase() === 'metadata.opf');
  const baseNames = files.flatMap(({ name }) =>
    getFormatByFileName(name) ? name.slice(0, name.lastIndexOf('.')) : [],
  );
  if (!metadata || new Set(baseNames).size > 1) return null;
  return { metadata, cover: files.find(({ name }) => name.toLowerCase() === 'cover.jpg') };
}
