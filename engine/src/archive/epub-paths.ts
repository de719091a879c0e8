/** Never requested. In older WebViews, `URL` resolves relative paths only under a standard scheme. */
const ARCHIVE_ORIGIN = 'https://archive.invalid';

function decodePath(path: string): string {
  return path.replace(/(%[0-9a-f]{2})+/gi, (sequence) =>
    new TextDecoder().decode(
      Uint8Array.from(sequence.slice(1).split('%'), (hex) => parseInt(hex, 16)),
    ),
  );
}

function splitPath(path: string): string[] {
  return path.replace(/^(\.?[\\/])+/, '').split(/[\\/]/);
}

/** Equates paths that differ in separators, percent-encoding, Unicode form or letter case. */
export function getPathKey(path: string): string {
  return splitPath(decodePath(path)).join('/').normalize('NFC').toLowerCase();
}

/** Returns a function that finds the entry with exactly `path`, or else with its key. */
export function createEntryFinder<Entry extends { filename: string }>(
  entries: readonly Entry[],
): (path: string) => Entry | undefined {
  const entriesByPath = new Map([
    ...entries.map((entry) => [getPathKey(entry.filename), entry] as const),
    ...entries.map((entry) => [entry.filename, entry] as const),
  ]);
  return (path) => entriesByPath.get(path) ?? entriesByPath.get(getPathKey(path));
}

export function isExternalUrl(reference: string): boolean {
  return /^\s*([a-z][a-z\d+.-]*:|\/\/)/i.test(reference);
}

/** Returns the archive path, and the fragment if any, of a reference in the entry at `basePath`. */
export function resolveReference(
  reference: string,
  basePath: string,
): { path: string; fragment: string } {
  const baseUrl = `${ARCHIVE_ORIGIN}/${splitPath(basePath).map(encodeURIComponent).join('/')}`;
  const url = URL.canParse(reference, baseUrl)
    ? new URL(reference, baseUrl)
    : { pathname: '', hash: '' };
  return { path: decodePath(url.pathname.slice(1)), fragment: decodePath(url.hash.slice(1)) };
}
