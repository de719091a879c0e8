function decodePath(path: string): string {
  return path.replace(/(%[0-9a-f]{2})+/gi, (sequence) =>
    new TextDecoder().decode(
      Uint8Array.from(sequence.slice(1).split('%'), (hex) => parseInt(hex, 16)),
    ),
  );
}

/** Equates paths that differ in percent-encoding, Unicode form or letter case, as authoring tools do. */
export function getPathKey(path: string): string {
  return decodePath(path).normalize('NFC').toLowerCase();
}

export function isExternalUrl(reference: string): boolean {
  return /^\s*([a-z][a-z\d+.-]*:|\/\/)/i.test(reference);
}

/** Returns the archive path, and the fragment if any, of a reference in the entry at `basePath`. */
export function resolveReference(
  reference: string,
  basePath: string,
): { path: string; fragment: string } {
  const baseUrl = `archive://root/${basePath.split('/').map(encodeURIComponent).join('/')}`;
  const url = URL.canParse(reference, baseUrl)
    ? new URL(reference, baseUrl)
    : { pathname: '', hash: '' };
  return { path: decodePath(url.pathname.slice(1)), fragment: decodePath(url.hash.slice(1)) };
}
