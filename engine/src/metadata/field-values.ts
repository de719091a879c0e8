/** Parses a volume or issue number such as `3`, `003`, `#1.5`, `1,5`, `12AU` or `½`. */
export function parseSeriesIndex(text: string | undefined): number | undefined {
  const match = /-?\d{1,6}(?:[.,]\d+)?/.exec(
    text?.replace(/^½|^1\/2$/, '0.5').replace('½', '.5') ?? '',
  );
  return match ? Number(match[0].replace(',', '.')) : undefined;
}

/** Prefixes an identifier with its declared scheme, or with the scheme that its form implies. */
export function formatIdentifier(text: string, declaredScheme = ''): string {
  const value = text.replace(/^urn:/i, '').replace(/^https?:\/\/(?:dx\.)?doi\.org\//i, 'doi:');
  const prefixed = /^(isbn|doi|uuid)(?:-1[03])?[:\s]+(.+)$/i.exec(value);
  if (prefixed) return `${prefixed[1]?.toLowerCase()}:${prefixed[2]}`;
  if (/^[a-z]/i.test(declaredScheme)) return `${declaredScheme.toLowerCase()}:${value}`;
  if (/^97[89](?:[- ]?\d){10}$/.test(value)) return `isbn:${value}`;
  return /^10\.\d{4,9}\//.test(value) ? `doi:${value}` : value;
}
